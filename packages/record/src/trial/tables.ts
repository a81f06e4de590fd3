import type { Month } from '@wagelight/core/time/calendar';
import type { Bit } from '../sql/bit';

export interface TrialTables {
  /** One row, once the user has asked for trial months to be counted. */
  trial: { id: 1; firstMonth: Month };
  trialRulings: { month: Month; counts: Bit; note: string };
}
