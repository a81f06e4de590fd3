import type { Id } from '@wagelight/core/id';
import type { DecimalText } from '@wagelight/core/money/money';
import type { PayDates } from '@wagelight/core/paychecks/paycheck';

export interface PaychecksTables {
  paychecks: PayDates & { id: Id; clientId: Id; gross: DecimalText; net: DecimalText };
}
