import type { Id } from '@wagelight/core/id';
import type { DayRange, Weekday } from '@wagelight/core/time/calendar';

export type TimesheetRoutes = {
  TimesheetClient: { chosenId: Id };
  TimesheetPeriod: { range: DayRange; weekStartsOn: Weekday };
};
