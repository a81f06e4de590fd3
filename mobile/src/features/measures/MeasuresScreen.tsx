import type { ReactNode } from 'react';

export function MeasuresScreen(): ReactNode {
  return null;
}
