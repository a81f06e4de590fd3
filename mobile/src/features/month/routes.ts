import type { Month } from '@wagelight/core/time/calendar';

export type MonthRoutes = {
  Threshold: { month: Month };
};
