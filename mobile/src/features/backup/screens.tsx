import { Stack } from '../../navigation/stack';
import { AboutScreen } from './AboutScreen';
import { LicenseScreen, LicensesScreen } from './LicensesScreen';
import { RestoreScreen } from './RestoreScreen';

export const backupScreens = (
  <>
    <Stack.Screen name="Restore" getComponent={() => RestoreScreen} />
    <Stack.Screen name="About" getComponent={() => AboutScreen} />
    <Stack.Screen name="Licenses" getComponent={() => LicensesScreen} />
    <Stack.Screen name="License" getComponent={() => LicenseScreen} />
  </>
);
