import { groupThousands } from '@wagelight/core/text';
import type { Occasion } from '@wagelight/core/time/entered';
import { formatDate, formatHundredths, formatTime } from '@wagelight/core/time/format';
import { todayAt } from '@wagelight/core/time/zone';
import type { Hours } from '@wagelight/core/work/figures';
import type { Fact } from './paper';

export const ROUNDING_REMARK =
  'Hours are in decimals, and rows are rounded so that they add up to the total.';
export const INCREMENT_REMARK = 'Billed hours round each task up to the billing increment.';
export const EXACT_TIMES_REMARK = 'Amounts come from exact times, not from the two decimals shown.';

/** "1,840.25" */
export function formatHours({ hundredths }: Hours): string {
  return formatHundredths(hundredths).replace(/^\d{4,}/, groupThousands);
}

/** A worker who has set no name gets no line. */
export function whoAndWhen(workerName: string, clientName: string, at: Occasion): Fact[] {
  return [
    { label: 'Worker', value: workerName },
    { label: 'Client', value: clientName },
    {
      label: 'Prepared',
      value: `${formatDate(todayAt(at))}, ${formatTime(at.now, at.zone, at.hourStyle)}`,
    },
  ].filter(({ value }) => value !== '');
}
