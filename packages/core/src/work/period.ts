import { z } from 'zod';
import {
  addDays,
  addMonths,
  dayField,
  dayRange,
  daysBetween,
  monthOf,
  monthRange,
  weekOf,
  type Day,
  type DayRange,
  type Weekday,
} from '../time/calendar';

/** What a timesheet covers. Weeks are kept as a day in them, since each client has its own. */
export type Period =
  { unit: 'week' | 'two weeks' | 'month'; day: Day } | { unit: 'range'; day: Day; days: number };

const MOST_DAYS = 3660;

export const periodSchema = z
  .object({ unit: z.enum(['week', 'two weeks', 'month', 'range']), day: dayField, last: dayField })
  .refine(({ unit, day, last }) => unit !== 'range' || last >= day, {
    path: ['last'],
    error: 'The last day is before the first.',
  })
  .refine(({ unit, day, last }) => unit !== 'range' || daysBetween(day, last) < MOST_DAYS, {
    path: ['last'],
    error: 'A timesheet can cover at most ten years.',
  })
  .transform(({ unit, day, last }): Period =>
    unit === 'range' ? { unit, day, days: daysBetween(day, last) + 1 } : { unit, day },
  );

export function periodRange(period: Period, weekStartsOn: Weekday): DayRange {
  const week = weekOf(period.day, weekStartsOn);
  switch (period.unit) {
    case 'week':
      return week;
    case 'two weeks':
      return { from: week.from, until: addDays(week.until, 7) };
    case 'month':
      return monthRange(monthOf(period.day));
    case 'range':
      return dayRange(period.day, addDays(period.day, period.days - 1));
  }
}

/** The period of the same kind that follows this one, or comes before it. */
export function stepPeriod(period: Period, direction: 1 | -1): Period {
  if (period.unit === 'month')
    return { ...period, day: monthRange(addMonths(monthOf(period.day), direction)).from };
  const days = period.unit === 'range' ? period.days : { week: 7, 'two weeks': 14 }[period.unit];
  return { ...period, day: addDays(period.day, days * direction) };
}
