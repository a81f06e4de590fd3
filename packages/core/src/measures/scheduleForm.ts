import { z } from 'zod';
import { dayField, MONDAY, yearOf, type Day, type Weekday } from '../time/calendar';
import type { TimeOfDay } from '../time/zone';
import { scheduleSchema, type Schedule } from './schedule';

/** It holds the fields of every kind of repeat, so that trying another kind loses nothing. */
export interface ScheduleForm {
  repeat: Schedule['repeat'];
  weekday: Weekday;
  dayOfMonth: string;
  dates: Day[];
  time: TimeOfDay;
}

export const scheduleFormSchema: z.ZodType<Schedule, ScheduleForm> = z
  .custom<ScheduleForm>()
  .transform(({ repeat, weekday, dayOfMonth, dates, time }): Schedule => ({
    repeat,
    weekday,
    dayOfMonth: Number(/^\s*(\d{1,2})(?:st|nd|rd|th)?\s*$/i.exec(dayOfMonth)?.[1]),
    dates: dates.map(day => day.slice(5)),
    ...time,
  }))
  .pipe(scheduleSchema);

/** A date picker needs a year, and February 29 a leap year. */
function nextDate(monthAndDay: string, today: Day): Day {
  const days = [0, 1, 2, 3, 4].map(years => `${yearOf(today) + years}-${monthAndDay}`);
  return days.find(day => day >= today && dayField.safeParse(day).success) ?? today;
}

export function toScheduleForm(schedule: Schedule, today: Day): ScheduleForm {
  return {
    repeat: schedule.repeat,
    weekday: schedule.repeat === 'weekly' ? schedule.weekday : MONDAY,
    dayOfMonth: String(schedule.repeat === 'monthly' ? schedule.dayOfMonth : 1),
    dates:
      schedule.repeat === 'dates'
        ? schedule.dates.map(date => nextDate(date, today)).sort()
        : [today],
    time: { hour: schedule.hour, minute: schedule.minute },
  };
}
