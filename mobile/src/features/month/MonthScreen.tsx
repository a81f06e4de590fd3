import type { ReactNode } from 'react';

export function MonthScreen(): ReactNode {
  return null;
}
