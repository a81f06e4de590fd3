import type { Month } from '@wagelight/core/time/calendar';
import type { Ruling } from '@wagelight/core/trial/ruling';

export type YearRoutes = {
  Year: { year: number };
  TrialMonths: undefined;
  TrialMonth: { month: Month };
  FirstTrialMonth: { firstMonth: Month; isCounting: boolean };
  /** With `isAdding`, the user also chooses the month. */
  TrialRuling: { ruling: Ruling; isAdding?: boolean };
};
