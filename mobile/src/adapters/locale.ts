import type { HourStyle } from '@wagelight/core/time/format';
import { HOUR, MINUTE, type Zone } from '@wagelight/core/time/instant';
import { usableZone } from '@wagelight/core/time/zone';

const WALL_CLOCK: Intl.DateTimeFormatOptions = {
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
  hour12: false,
};

function offsetShownBy(wallClock: Intl.DateTimeFormat): number {
  const now = Math.floor(Date.now() / MINUTE) * MINUTE;
  const shown = wallClock.format(now).split(/\D+/).map(Number);
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = shown;
  // Midnight is shown as hour 24.
  return (Date.UTC(year, month - 1, day, hour % 24, minute) - now) / MINUTE;
}

/** On Hermes, `Date` stays in the zone that the app started in. A new formatter follows the phone. */
export function phoneZone(): Zone {
  const wallClock = new Intl.DateTimeFormat('en-US', WALL_CLOCK);
  return usableZone(wallClock.resolvedOptions().timeZone || 'unnamed', offsetShownBy(wallClock));
}

export function phoneHourStyle(): HourStyle {
  const hours = new Intl.DateTimeFormat(undefined, { hour: 'numeric', timeZone: 'UTC' });
  return hours.format(13 * HOUR).includes('13') ? '24-hour' : '12-hour';
}
