import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { RootRoutes } from './routes';

export function useAppNavigation(): NativeStackNavigationProp<RootRoutes> {
  return useNavigation();
}

/** Closes this screen. A second tap does not close the one beneath. */
export function useClose(): () => void {
  const navigation = useAppNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
