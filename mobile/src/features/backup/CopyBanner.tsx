import type { ReactNode } from 'react';

export function CopyBanner(): ReactNode {
  return null;
}
