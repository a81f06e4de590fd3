import { monthOf, type Month } from '@wagelight/core/time/calendar';
import { todayAt } from '@wagelight/core/time/zone';
import { create } from 'zustand';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useLiveClock, useToday } from '../../store/liveClock';

/** A null month follows the calendar, so that the tab moves on when a new one begins. */
const useChoice = create<{ month: Month | null; openings: number }>(() => ({
  month: null,
  openings: 0,
}));

export function showMonth(month: Month): void {
  const isThisMonth = month === monthOf(todayAt(useLiveClock.getState()));
  useChoice.setState({ month: isThisMonth ? null : month });
}

export function useMonthOnView(): Month {
  const today = useToday();
  return useChoice(({ month }) => month) ?? monthOf(today);
}

/** How often another screen has opened a month. The tab starts from its top each time. */
export function useMonthOpenings(): number {
  return useChoice(({ openings }) => openings);
}

export function useOpenMonth(): (month: Month) => void {
  const navigation = useAppNavigation();
  return month => {
    showMonth(month);
    useChoice.setState(({ openings }) => ({ openings: openings + 1 }));
    navigation.popTo('Tabs', { screen: 'Month' });
  };
}
