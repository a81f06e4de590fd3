import { FixedOffsetZone, Info } from 'luxon';
import { memoize } from '../collections';
import { fromDayNumber, toDayNumber, UTC_DAY, type Day } from './calendar';
import { HOUR, MINUTE, type Instant, type Moment, type Zone } from './instant';

export interface TimeOfDay {
  hour: number;
  minute: number;
}

/** What a clock and calendar on the wall show. */
export interface WallTime extends TimeOfDay {
  day: Day;
}

/**
 * A zone's offset from UTC, in minutes. Luxon asks Intl, which is slow on the phone, so a
 * day whose two ends agree is answered from memory.
 */
const offsetsOf = memoize((name: Zone): ((instant: Instant) => number) => {
  const zone = Info.normalizeZone(name);
  const atUtcMidnight = memoize((dayNumber: number) => zone.offset(dayNumber * UTC_DAY));
  return instant => {
    const dayNumber = Math.floor(instant / UTC_DAY);
    const offset = atUtcMidnight(dayNumber);
    return offset === atUtcMidnight(dayNumber + 1) ? offset : zone.offset(instant);
  };
});

export function offsetMinutes(instant: Instant, zone: Zone): number {
  return offsetsOf(zone)(instant);
}

export const isKnownZone: (zone: Zone) => boolean = memoize(
  zone => Info.normalizeZone(zone).isValid,
);

/** A phone may not know a zone that another phone stored. Its stored offset then stands in. */
export function usableZone(zone: Zone, storedOffsetMinutes: number): Zone {
  return isKnownZone(zone) ? zone : FixedOffsetZone.instance(storedOffsetMinutes).name;
}

function wallMilliseconds(instant: Instant, zone: Zone): number {
  return instant + offsetMinutes(instant, zone) * MINUTE;
}

export function dayOf(instant: Instant, zone: Zone): Day {
  return fromDayNumber(Math.floor(wallMilliseconds(instant, zone) / UTC_DAY));
}

export function todayAt({ now, zone }: Moment): Day {
  return dayOf(now, zone);
}

export function wallTimeOf(instant: Instant, zone: Zone): WallTime {
  const day = dayOf(instant, zone);
  const sinceMidnight = wallMilliseconds(instant, zone) - toDayNumber(day) * UTC_DAY;
  return {
    day,
    hour: Math.floor(sinceMidnight / HOUR),
    minute: Math.floor((sinceMidnight % HOUR) / MINUTE),
  };
}

function asIfUtc({ day, hour, minute }: WallTime): number {
  return toDayNumber(day) * UTC_DAY + hour * HOUR + minute * MINUTE;
}

/** When clocks showed this time: never if they skipped it, twice if they went back over it. */
export function instantsAt(wall: WallTime, zone: Zone): Instant[] {
  const shown = asIfUtc(wall);
  const offsets = new Set([
    offsetMinutes(shown - UTC_DAY, zone),
    offsetMinutes(shown + UTC_DAY, zone),
  ]);
  return [...offsets]
    .map(offset => shown - offset * MINUTE)
    .filter(instant => wallMilliseconds(instant, zone) === shown);
}

/** The first time that clocks showed this. A skipped time moves forward with the clocks. */
export function instantAt(wall: WallTime, zone: Zone): Instant {
  const shown = asIfUtc(wall);
  return instantsAt(wall, zone)[0] ?? shown - offsetMinutes(shown - UTC_DAY, zone) * MINUTE;
}

const dayStartsOf = memoize((zone: Zone) =>
  memoize((day: Day) => instantAt({ day, hour: 0, minute: 0 }, zone)),
);

export function startOfDay(day: Day, zone: Zone): Instant {
  return dayStartsOf(zone)(day);
}
