import type { ReactNode } from 'react';

export function ThresholdTile({ otherwise }: { otherwise: ReactNode }): ReactNode {
  return otherwise;
}
