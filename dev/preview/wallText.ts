import { formatTimeOfDay } from '@wagelight/core/time/format';
import { SECOND, type Instant, type Zone } from '@wagelight/core/time/instant';
import { instantAt, wallTimeOf } from '@wagelight/core/time/zone';

const WALL_TEXT = /^(\d{4}-\d\d-\d\d)[T ](\d\d):(\d\d)(?::(\d\d))?$/;

/** "2027-01-12T10:00" */
export function toWallText(instant: Instant, zone: Zone): string {
  const wall = wallTimeOf(instant, zone);
  return `${wall.day}T${formatTimeOfDay(wall, '24-hour')}`;
}

/** Reads "2027-01-12 10:00" as the zone's clocks show it, or an ISO instant as it is. */
export function parseTime(text: string, zone: Zone): Instant {
  const [, day, hour, minute, second = 0] = WALL_TEXT.exec(text) ?? [];
  const instant = day
    ? instantAt({ day, hour: Number(hour), minute: Number(minute) }, zone) + Number(second) * SECOND
    : Date.parse(/T.+(Z|[+-]\d\d:\d\d)$/.test(text) ? text : '');
  if (Number.isNaN(instant)) throw new Error(`"${text}" is not a time such as 2027-01-12 10:00`);
  return instant;
}
