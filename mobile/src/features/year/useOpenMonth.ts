import type { Month } from '@wagelight/core/time/calendar';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { showMonth } from '../month/monthOnView';

export function useOpenMonth(): (month: Month) => void {
  const navigation = useAppNavigation();
  return month => {
    showMonth(month);
    // Going back would show Month scrolled down to its links, with the month's name out of sight.
    navigation.reset({ index: 0, routes: [{ name: 'Tabs', params: { screen: 'Month' } }] });
  };
}
