import { describeContents, totalRows, type RowCounts } from '@wagelight/core/copies/contents';
import { safetyReasonOf } from '@wagelight/core/copies/names';
import { SAFETY_PROMISE } from '@wagelight/core/copies/retention';
import { formatDate, formatTime, type HourStyle } from '@wagelight/core/time/format';
import type { Zone } from '@wagelight/core/time/instant';
import { dayOf } from '@wagelight/core/time/zone';
import type { ListedCopy } from '@wagelight/record/snapshot/listCopies';

const REASONS = { restore: 'Before a restore', deletion: 'Before a client was deleted' };

export function copyTitle({ savedAt, name }: ListedCopy, zone: Zone, style: HourStyle): string {
  if (savedAt === null) return name;
  return `${formatDate(dayOf(savedAt, zone))} at ${formatTime(savedAt, zone, style)}`;
}

export function copyHint(copy: ListedCopy): string {
  if (copy.state === 'refused') return copy.problem;
  if (copy.state === 'downloading') return 'Downloading. Your phone needs to be online.';
  const reason = safetyReasonOf(copy.name);
  const lines = [
    reason && REASONS[reason],
    describeContents(copy.counts),
    copy.isSameAsRecord && 'Same as your record now',
  ];
  return lines.filter(Boolean).join('\n');
}

export function restoreWarning(copy: RowCounts, record: RowCounts): string {
  const holds = `This copy has ${describeContents(copy)}.`;
  if (totalRows(record) === 0) return `${holds} There is nothing on this phone to replace.`;
  return `${holds}\n\nIt replaces the record on this phone, which has ${describeContents(record)}. Anything that is not in the copy will go.\n\n${SAFETY_PROMISE}`;
}
