import type { Measure } from '@wagelight/core/measures/measure';
import type { Schedule } from '@wagelight/core/measures/schedule';

export type MeasuresRoutes = {
  Rule: { ruleId: string };
  ReminderSchedule: { ruleId: string; schedule: Schedule };
  ReminderKeyword: { measure: Measure };
};
