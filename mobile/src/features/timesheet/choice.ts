import type { Id } from '@wagelight/core/id';
import type { Day } from '@wagelight/core/time/calendar';
import { create } from 'zustand';

/** Null follows the record and the calendar: the latest client, and this week. */
export const useTimesheetChoice = create<{ clientId: Id | null; day: Day | null }>(() => ({
  clientId: null,
  day: null,
}));
