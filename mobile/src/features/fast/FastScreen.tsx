import type { ReactNode } from 'react';

export function FastScreen(): ReactNode {
  return null;
}
