import type { Id } from '@wagelight/core/id';
import type { Period } from '@wagelight/core/work/period';
import { create } from 'zustand';
import { useToday } from '../../store/liveClock';

/** Null follows the record and the calendar: the latest client, and this week. */
export const useTimesheetChoice = create<{ clientId: Id | null; period: Period | null }>(() => ({
  clientId: null,
  period: null,
}));

export function usePeriod(): Period {
  const today = useToday();
  return useTimesheetChoice(choice => choice.period) ?? { unit: 'week', day: today };
}
