import { SHEET, Stack } from '../../navigation/stack';
import { SettingsScreen } from './SettingsScreen';
import { WorkerNameSheet } from './WorkerNameSheet';

export const settingsScreens = (
  <>
    <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
    <Stack.Screen name="WorkerName" getComponent={() => WorkerNameSheet} options={SHEET} />
  </>
);
