import type { ReactNode } from 'react';

export function CoachSettings(): ReactNode {
  return null;
}
