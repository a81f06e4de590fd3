import type { ReactNode } from 'react';

export function StillWorking(): ReactNode {
  return null;
}
