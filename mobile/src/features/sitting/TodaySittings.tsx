import type { ReactNode } from 'react';

export function TodaySittings(): ReactNode {
  return null;
}
