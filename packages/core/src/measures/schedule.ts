import { z } from 'zod';
import { memoize } from '../collections';
import {
  addMonths,
  dayField,
  daysOf,
  lastDayOf,
  monthOf,
  monthRange,
  weekdayOf,
  type Day,
  type Month,
} from '../time/calendar';
import type { Instant, Moment, Zone } from '../time/instant';
import { instantAt, todayAt } from '../time/zone';

export const MOST_DATES = 24;
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;

const DAY_OF_MONTH = 'Enter a day from 1 to 31.';
const dayOfMonthField = z.int(DAY_OF_MONTH).min(1, DAY_OF_MONTH).max(31, DAY_OF_MONTH);

/** Dates that come every year, as `MM-DD`. The year 2000 had a February 29. */
const yearlyDatesField = z
  .array(z.string().refine(date => dayField.safeParse(`2000-${date}`).success, 'Choose a date.'))
  .min(1, 'Choose at least one date.')
  .max(MOST_DATES, `Choose at most ${MOST_DATES} dates.`)
  .transform(dates => [...new Set(dates)].sort());

const time = { hour: z.int().min(0).max(23), minute: z.int().min(0).max(59) };

export const scheduleSchema = z.discriminatedUnion('repeat', [
  z.object({ repeat: z.literal('daily'), ...time }),
  z.object({ repeat: z.literal('weekly'), weekday: z.literal(WEEKDAYS), ...time }),
  z.object({ repeat: z.literal('monthly'), dayOfMonth: dayOfMonthField, ...time }),
  z.object({ repeat: z.literal('dates'), dates: yearlyDatesField, ...time }),
]);

/** When a reminder comes, by the clock on the wall wherever the phone is. */
export type Schedule = z.output<typeof scheduleSchema>;

/** One time that a schedule comes round. */
export interface Turn {
  day: Day;
  at: Instant;
}

/** Far enough, either way, to hold two turns of a date that comes once a year. */
const MONTHS_SEARCHED = 25;

const monthAfter = memoize((month: Month) => addMonths(month, 1));
const lastDayIn = memoize((month: Month) => lastDayOf(monthRange(month)));

/** A day that the month lacks, such as the 31st, falls on its last day. */
function dayIn(month: Month, dayOfMonth: number | string): Day {
  const day = `${month}-${String(dayOfMonth).padStart(2, '0')}`;
  return day < lastDayIn(month) ? day : lastDayIn(month);
}

function daysIn(month: Month, schedule: Schedule): Day[] {
  switch (schedule.repeat) {
    case 'daily':
      return daysOf(monthRange(month));
    case 'weekly':
      return daysOf(monthRange(month)).filter(day => weekdayOf(day) === schedule.weekday);
    case 'monthly':
      return [dayIn(month, schedule.dayOfMonth)];
    case 'dates': {
      const dates = schedule.dates.filter(date => date.startsWith(month.slice(5)));
      return [...new Set(dates.map(date => dayIn(month, date.slice(3))))];
    }
  }
}

function turnOn(day: Day, { hour, minute }: Schedule, zone: Zone): Turn {
  return { day, at: instantAt({ day, hour, minute }, zone) };
}

/** The turns of the next two years, soonest first. */
export function* turnsAfter(schedule: Schedule, moment: Moment): Generator<Turn, void> {
  const today = todayAt(moment);
  let month = monthOf(today);
  for (let step = 0; step < MONTHS_SEARCHED; step++, month = monthAfter(month)) {
    for (const day of daysIn(month, schedule)) {
      if (day < today) continue;
      const turn = turnOn(day, schedule, moment.zone);
      if (turn.at > moment.now) yield turn;
    }
  }
}

/** The turns of the last two years, latest first, including one at this very moment. */
export function* turnsUpTo(schedule: Schedule, moment: Moment): Generator<Turn, void> {
  const today = todayAt(moment);
  for (let step = 0; step < MONTHS_SEARCHED; step++) {
    for (const day of daysIn(addMonths(monthOf(today), -step), schedule).reverse()) {
      if (day > today) continue;
      const turn = turnOn(day, schedule, moment.zone);
      if (turn.at <= moment.now) yield turn;
    }
  }
}
