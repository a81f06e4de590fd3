import type { ReactNode } from 'react';

export function CopySettings(): ReactNode {
  return null;
}
