import { monthOf, type Month } from '@wagelight/core/time/calendar';
import { todayAt } from '@wagelight/core/time/zone';
import { create } from 'zustand';
import { useLiveClock, useToday } from '../../store/liveClock';

/** Null follows the calendar, so that the tab moves on when a new month begins. */
const useChosenMonth = create<Month | null>(() => null);

export function showMonth(month: Month): void {
  const isThisMonth = month === monthOf(todayAt(useLiveClock.getState()));
  useChosenMonth.setState(isThisMonth ? null : month, true);
}

export function useMonthOnView(): Month {
  const today = useToday();
  return useChosenMonth() ?? monthOf(today);
}
