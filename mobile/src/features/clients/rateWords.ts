import { formatAmount } from '@wagelight/core/money/format';
import type { DecimalText } from '@wagelight/core/money/money';

export function perHour(hourly: DecimalText): string {
  return `${formatAmount(hourly)} an hour`;
}
