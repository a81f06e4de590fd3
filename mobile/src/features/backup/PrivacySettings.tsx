import type { ReactNode } from 'react';

export function PrivacySettings(): ReactNode {
  return null;
}
