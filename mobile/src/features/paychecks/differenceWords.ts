import { formatCents } from '@wagelight/core/money/format';
import type { AgainstClock } from '@wagelight/core/paychecks/againstClock';

export function differenceWords({ seconds, difference, otherPay }: AgainstClock): string {
  if (seconds === 0) return 'No time recorded for this period';
  const others = otherPay > 0 ? `, with ${formatCents(otherPay)} of other pay for this period` : '';
  if (difference === 0) return `Matches your timesheet${others}`;
  return `${formatCents(Math.abs(difference))} ${difference < 0 ? 'less' : 'more'} than your timesheet${others}`;
}
