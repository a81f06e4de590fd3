import type { Client } from '@wagelight/core/work/client';
import type { ReactNode } from 'react';

export function TimerThreshold(_: { client: Client }): ReactNode {
  return null;
}
