import type { Occasion } from './entered';
import { formatDayAndTime, formatTime } from './format';
import type { Instant, Zone } from './instant';
import { dayOf, offsetMinutes } from './zone';

/** "New York time" */
export function zoneName(zone: Zone): string {
  return `${zone.slice(zone.lastIndexOf('/') + 1).replace(/_/g, ' ')} time`;
}

/** A stamp's time, with its date unless that is today, and its zone if the phone has left it. */
export function formatStamp(instant: Instant, zone: Zone, at: Occasion): string {
  const format = dayOf(instant, zone) === dayOf(at.now, zone) ? formatTime : formatDayAndTime;
  const isElsewhere = offsetMinutes(instant, zone) !== offsetMinutes(instant, at.zone);
  return `${format(instant, zone, at.hourStyle)}${isElsewhere ? ` ${zoneName(zone)}` : ''}`;
}
