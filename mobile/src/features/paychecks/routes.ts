import type { Id } from '@wagelight/core/id';
import type { Paycheck } from '@wagelight/core/paychecks/paycheck';
import type { KeptReport, LoggedReport } from '@wagelight/core/paychecks/reported';
import type { Month } from '@wagelight/core/time/calendar';

export type PaychecksRoutes = {
  Paychecks: undefined;
  /** A new one, unless one is given. */
  Paycheck: { paycheck?: Paycheck };
  WageReport: { month: Month };
  /** `month` is the one to offer for a new report. */
  Reports: { month: Month };
  /** With `shared`, the report that was just sent is kept. Otherwise one is made on saving. */
  LogReport: { month: Month; shared?: KeptReport };
  Report: { id: Id };
  EditReport: { report: LoggedReport };
};
