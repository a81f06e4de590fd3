import { count, groupThousands } from '../text';
import {
  dayOfMonth,
  lastDayOf,
  monthOf,
  weekdayOf,
  yearOf,
  type Day,
  type DayRange,
  type Month,
  type Weekday,
} from './calendar';
import type { Instant, Zone } from './instant';
import { dayOf, wallTimeOf, type TimeOfDay } from './zone';

export type HourStyle = '12-hour' | '24-hour';

// Our own tables: the phone's Intl has returned null for these names.
const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(
    ' ',
  );
const WEEKDAY_NAMES = 'Monday Tuesday Wednesday Thursday Friday Saturday Sunday'.split(' ');

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** "January", from a day or a month. */
export function monthName(dayOrMonth: string): string {
  return MONTH_NAMES[Number(dayOrMonth.slice(5, 7)) - 1] ?? '';
}

export function weekdayName(weekday: Weekday): string {
  return WEEKDAY_NAMES[weekday - 1] ?? '';
}

/** "January 2027" */
export function formatMonth(month: Month): string {
  return `${monthName(month)} ${yearOf(month)}`;
}

/** "Jan 18" */
export function formatDay(day: Day): string {
  return `${monthName(day).slice(0, 3)} ${dayOfMonth(day)}`;
}

/** "Jan 18, 2027" */
export function formatDate(day: Day): string {
  return `${formatDay(day)}, ${yearOf(day)}`;
}

/** "Monday, Jan 18" */
export function formatWeekdayAndDay(day: Day): string {
  return `${weekdayName(weekdayOf(day))}, ${formatDay(day)}`;
}

/** "Jan 18 – 24, 2027", with both years when the range spans two. */
export function formatRange(range: DayRange): string {
  const first = range.from;
  const last = lastDayOf(range);
  if (first === last) return formatDate(first);
  if (yearOf(first) !== yearOf(last)) return `${formatDate(first)} – ${formatDate(last)}`;
  if (monthOf(first) !== monthOf(last)) return `${formatDay(first)} – ${formatDate(last)}`;
  return `${formatDay(first)} – ${dayOfMonth(last)}, ${yearOf(last)}`;
}

/** "1:05 PM" or "13:05" */
export function formatTimeOfDay({ hour, minute }: TimeOfDay, style: HourStyle): string {
  if (style === '24-hour') return `${twoDigits(hour)}:${twoDigits(minute)}`;
  return `${hour % 12 || 12}:${twoDigits(minute)} ${hour < 12 ? 'AM' : 'PM'}`;
}

export function formatTime(instant: Instant, zone: Zone, style: HourStyle): string {
  return formatTimeOfDay(wallTimeOf(instant, zone), style);
}

/** "Jan 29, 3:23 PM" */
export function formatDayAndTime(instant: Instant, zone: Zone, style: HourStyle): string {
  return `${formatDay(dayOf(instant, zone))}, ${formatTime(instant, zone, style)}`;
}

/** "1:12:40" */
export function formatElapsed(seconds: number): string {
  return `${formatMinutes(Math.floor(seconds / 60))}:${twoDigits(seconds % 60)}`;
}

/** "4:30" */
export function formatMinutes(minutes: number): string {
  return `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`;
}

/** "4.50", from hundredths of an hour. */
export function formatHundredths(hundredths: number): string {
  return `${Math.floor(hundredths / 100)}.${twoDigits(hundredths % 100)}`;
}

function hoursAndMinutes(
  seconds: number,
  hoursText: (hours: number) => string,
  minutesText: (minutes: number) => string,
): string {
  const total = Math.round(seconds / 60);
  const hours = Math.floor(total / 60);
  const minutes = total % 60;
  if (hours === 0) return minutesText(minutes);
  return minutes === 0 ? hoursText(hours) : `${hoursText(hours)} ${minutesText(minutes)}`;
}

/** "5h 42m", to the nearest minute. */
export function formatDuration(seconds: number): string {
  return hoursAndMinutes(
    seconds,
    hours => `${groupThousands(String(hours))}h`,
    minutes => `${minutes}m`,
  );
}

/** "5 hours 42 minutes". VoiceOver reads "42m" as metres. */
export function speakDuration(seconds: number): string {
  return hoursAndMinutes(
    seconds,
    hours => count(hours, 'hour'),
    minutes => count(minutes, 'minute'),
  );
}
