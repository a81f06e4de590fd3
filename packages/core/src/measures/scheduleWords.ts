import { formatDay, formatTimeOfDay, weekdayName, type HourStyle } from '../time/format';
import type { Schedule } from './schedule';

function ordinal(day: number): string {
  const suffix = day > 10 && day < 20 ? undefined : ['st', 'nd', 'rd'][(day % 10) - 1];
  return `${day}${suffix ?? 'th'}`;
}

function describeDays(schedule: Schedule): string {
  switch (schedule.repeat) {
    case 'daily':
      return 'Every day';
    case 'weekly':
      return `Every ${weekdayName(schedule.weekday)}`;
    case 'monthly':
      return `The ${schedule.dayOfMonth === 31 ? 'last day' : ordinal(schedule.dayOfMonth)} of each month`;
    case 'dates':
      return `Every ${schedule.dates.map(date => formatDay(`2000-${date}`)).join(', ')}`;
  }
}

/** "The 3rd of each month at 9:00 AM" */
export function describeSchedule(schedule: Schedule, style: HourStyle): string {
  return `${describeDays(schedule)} at ${formatTimeOfDay(schedule, style)}`;
}
