import type { Month } from '@wagelight/core/time/calendar';
import type { ReactNode } from 'react';

export function MonthYearLinks(_: { month: Month }): ReactNode {
  return null;
}
