import type { Day } from './calendar';
import type { Occasion } from './entered';
import { formatDayAndTime, formatTime, type HourStyle } from './format';
import type { Instant, Zone } from './instant';
import { dayOf, offsetMinutes } from './zone';

/** "New York time". A zone that is not a place keeps its name. */
export function zoneName(zone: Zone): string {
  if (!zone.includes('/') || zone.startsWith('Etc/')) return zone;
  return `${zone.slice(zone.lastIndexOf('/') + 1).replace(/_/g, ' ')} time`;
}

/** "Chicago time", when clocks there differ from the phone's. */
export function otherZoneName(instant: Instant, zone: Zone, phoneZone: Zone): string | null {
  return offsetMinutes(instant, zone) === offsetMinutes(instant, phoneZone) ? null : zoneName(zone);
}

/** A stamp's time, with its date unless it falls on `day`. */
export function formatTimeFrom(day: Day, instant: Instant, zone: Zone, style: HourStyle): string {
  return (dayOf(instant, zone) === day ? formatTime : formatDayAndTime)(instant, zone, style);
}

/** A stamp's time, with its date unless that is today, and its zone if the phone has left it. */
export function formatStamp(instant: Instant, zone: Zone, at: Occasion): string {
  const time = formatTimeFrom(dayOf(at.now, zone), instant, zone, at.hourStyle);
  const place = otherZoneName(instant, zone, at.zone);
  return place === null ? time : `${time} ${place}`;
}
