import type { Month } from '@wagelight/core/time/calendar';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { showMonth } from '../month/monthOnView';

export function useOpenMonth(): (month: Month) => void {
  const navigation = useAppNavigation();
  return month => {
    showMonth(month);
    navigation.navigate('Tabs', { screen: 'Month' }, { pop: true });
  };
}
