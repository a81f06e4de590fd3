import { z } from 'zod';
import { memoize } from '../collections';
import { HOUR } from './instant';

/** A calendar date as `YYYY-MM-DD`. Dates compare and sort as text. */
export type Day = string;
/** A calendar month as `YYYY-MM`. */
export type Month = string;
/** Monday is 1 and Sunday is 7. */
export type Weekday = 1 | 2 | 3 | 4 | 5 | 6 | 7;

/** The days from `from` up to, but not including, `until`. */
export interface DayRange {
  from: Day;
  until: Day;
}

export const MONDAY: Weekday = 1;
/** Every day that a phone's clock can show. */
export const ALL_TIME: DayRange = { from: '1900-01-01', until: '9000-01-01' };

/** Dates are counted in UTC, where every day has this length. Local days need not. */
export const UTC_DAY = 24 * HOUR;

export const toDayNumber: (day: Day) => number = memoize(day => Date.parse(day) / UTC_DAY);

export const fromDayNumber: (dayNumber: number) => Day = memoize(dayNumber =>
  new Date(dayNumber * UTC_DAY).toISOString().slice(0, 10),
);

export const dayField = z.iso
  .date('Choose a date.')
  .refine(day => day >= '1970' && day < '2100', 'Choose a date from 1970 to 2099.');

export const monthField = z
  .string()
  .refine(month => dayField.safeParse(`${month}-01`).success, 'Choose a month from 1970 to 2099.');

export function addDays(day: Day, days: number): Day {
  return fromDayNumber(toDayNumber(day) + days);
}

export function daysBetween(from: Day, until: Day): number {
  return toDayNumber(until) - toDayNumber(from);
}

export function weekdayOf(day: Day): Weekday {
  return (new Date(toDayNumber(day) * UTC_DAY).getUTCDay() || 7) as Weekday;
}

export function weekOf(day: Day, startsOn: Weekday): DayRange {
  const from = addDays(day, -((weekdayOf(day) - startsOn + 7) % 7));
  return { from, until: addDays(from, 7) };
}

export function monthOf(day: Day): Month {
  return day.slice(0, 7);
}

export function yearOf(dayOrMonth: string): number {
  return Number(dayOrMonth.slice(0, 4));
}

export function dayOfMonth(day: Day): number {
  return Number(day.slice(8));
}

export function addMonths(month: Month, months: number): Month {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + months);
  return date.toISOString().slice(0, 7);
}

/** The days of one month, or of `first` through `last`. */
export function monthRange(first: Month, last: Month = first): DayRange {
  return { from: `${first}-01`, until: `${addMonths(last, 1)}-01` };
}

/** The range that holds both `first` and `last`. */
export function dayRange(first: Day, last: Day = first): DayRange {
  return { from: first, until: addDays(last, 1) };
}

export function lastDayOf(range: DayRange): Day {
  return addDays(range.until, -1);
}

export function holds(range: DayRange, day: Day): boolean {
  return day >= range.from && day < range.until;
}

export function daysOf(range: DayRange): Day[] {
  return Array.from({ length: daysBetween(range.from, range.until) }, (_, index) =>
    addDays(range.from, index),
  );
}

export function monthsThrough(first: Month, last: Month): Month[] {
  const months: Month[] = [];
  for (let month = first; month <= last; month = addMonths(month, 1)) months.push(month);
  return months;
}

/** Of entries sorted by date, the last one that had begun by `date`. */
export function inForce<Entry extends { from: string }>(
  entries: readonly Entry[],
  date: string,
): Entry | undefined {
  for (let index = entries.length - 1; index >= 0; index--) {
    const entry = entries[index];
    if (entry && entry.from <= date) return entry;
  }
  return undefined;
}
