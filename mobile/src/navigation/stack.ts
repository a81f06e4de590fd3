import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { RootRoutes } from './routes';

/** Features register screens with `getComponent`, so that launch loads none of them. */
export const Stack = createNativeStackNavigator<RootRoutes>();

export const SHEET: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
};
