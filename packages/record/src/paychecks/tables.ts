import type { Id } from '@wagelight/core/id';
import type { DecimalText } from '@wagelight/core/money/money';
import type { PayDates } from '@wagelight/core/paychecks/paycheck';
import type { ReportWithCopy } from '@wagelight/core/paychecks/reported';
import type { Way } from '@wagelight/core/paychecks/threeWays';
import type { Month } from '@wagelight/core/time/calendar';

export interface PaychecksTables {
  paychecks: PayDates & { id: Id; clientId: Id; gross: DecimalText; net: DecimalText };
  reports: ReportWithCopy;
  reportedMonths: Record<Way, DecimalText> & { reportId: Id; month: Month; lines: string };
}
