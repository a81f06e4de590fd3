import type { Day } from '@wagelight/core/time/calendar';
import type { Occasion } from '@wagelight/core/time/entered';
import type { Span, Zone } from '@wagelight/core/time/instant';
import { formatTimeFrom, otherZoneName } from '@wagelight/core/time/relative';
import { dayOf } from '@wagelight/core/time/zone';

/** "10:00 PM – Jan 13, 6:30 AM": a time has its date unless it falls on `day`. */
export function spanWords({ start, end }: Span, zone: Zone, day: Day, at: Occasion): string {
  const from = formatTimeFrom(day, start, zone, at.hourStyle);
  const until = end === null ? 'now' : formatTimeFrom(dayOf(start, zone), end, zone, at.hourStyle);
  return [from, '–', until, otherZoneName(start, zone, at.zone)].filter(Boolean).join(' ');
}
