import { SHEET, Stack } from '../../navigation/stack';
import { CautionSheet } from './clock/CautionSheet';
import { EditFastSheet } from './clock/EditFastSheet';
import { GoalSheet } from './clock/GoalSheet';
import { PastFastsScreen } from './clock/PastFastsScreen';
import { CoachScreen } from './coach/CoachScreen';
import { KeySheet } from './coach/KeySheet';
import { ModelSheet } from './coach/ModelSheet';
import { SharingScreen } from './coach/SharingScreen';
import { EditEntrySheet } from './journal/EditEntrySheet';
import { JournalScreen } from './journal/JournalScreen';
import { NewEntrySheet } from './journal/NewEntrySheet';

export const fastScreens = (
  <>
    <Stack.Screen name="PastFasts" getComponent={() => PastFastsScreen} />
    <Stack.Screen name="Journal" getComponent={() => JournalScreen} />
    <Stack.Screen name="Coach" getComponent={() => CoachScreen} />
    <Stack.Screen name="CoachSharing" getComponent={() => SharingScreen} />
    <Stack.Group screenOptions={SHEET}>
      <Stack.Screen name="FastGoal" getComponent={() => GoalSheet} />
      <Stack.Screen name="EditFast" getComponent={() => EditFastSheet} />
      <Stack.Screen name="FastCaution" getComponent={() => CautionSheet} />
      <Stack.Screen name="NewEntry" getComponent={() => NewEntrySheet} />
      <Stack.Screen name="EditEntry" getComponent={() => EditEntrySheet} />
      <Stack.Screen name="CoachKey" getComponent={() => KeySheet} />
      <Stack.Screen name="CoachModel" getComponent={() => ModelSheet} />
    </Stack.Group>
  </>
);
