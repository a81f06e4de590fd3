import type { Day } from '@wagelight/core/time/calendar';
import type { Occasion } from '@wagelight/core/time/entered';
import { formatDayAndTime, formatTime } from '@wagelight/core/time/format';
import type { Instant, Span, Zone } from '@wagelight/core/time/instant';
import { dayOf, offsetMinutes } from '@wagelight/core/time/zone';
import { zoneLabel } from '@wagelight/documents/timesheet/wording';

/** "Chicago time", when clocks there differ from the phone's. */
export function otherZoneName(instant: Instant, zone: Zone, phoneZone: Zone): string | null {
  return offsetMinutes(instant, zone) === offsetMinutes(instant, phoneZone)
    ? null
    : zoneLabel(zone);
}

/** "10:00 PM – Jan 13, 6:30 AM": a time has its date unless it falls on `day`. */
export function spanWords({ start, end }: Span, zone: Zone, day: Day, at: Occasion): string {
  const stamp = (instant: Instant, known: Day): string =>
    (dayOf(instant, zone) === known ? formatTime : formatDayAndTime)(instant, zone, at.hourStyle);
  const until = end === null ? 'now' : stamp(end, dayOf(start, zone));
  return [stamp(start, day), '–', until, otherZoneName(start, zone, at.zone)]
    .filter(Boolean)
    .join(' ');
}
