import type { Id } from '@wagelight/core/id';
import type { Day } from '@wagelight/core/time/calendar';

export type TimesheetRoutes = {
  TimesheetClient: { chosenId: Id };
  TimesheetPeriod: { day: Day };
};
