import { SHEET, Stack } from '../../navigation/stack';
import { AddTimeSheet } from './sheets/AddTimeSheet';
import { BreakSheet } from './sheets/BreakSheet';
import { SittingClientSheet } from './sheets/SittingClientSheet';
import { SittingNoteSheet } from './sheets/SittingNoteSheet';
import { SittingRateSheet } from './sheets/SittingRateSheet';
import { SittingTimesSheet } from './sheets/SittingTimesSheet';
import { SplitSheet } from './sheets/SplitSheet';
import { TaskSheet } from './sheets/TaskSheet';
import { SittingScreen } from './SittingScreen';

export const sittingScreens = (
  <>
    <Stack.Screen name="Sitting" getComponent={() => SittingScreen} />
    <Stack.Group screenOptions={SHEET}>
      <Stack.Screen name="AddTime" getComponent={() => AddTimeSheet} />
      <Stack.Screen name="SittingTimes" getComponent={() => SittingTimesSheet} />
      <Stack.Screen name="SittingTask" getComponent={() => TaskSheet} />
      <Stack.Screen name="SplitTask" getComponent={() => SplitSheet} />
      <Stack.Screen name="SittingBreak" getComponent={() => BreakSheet} />
      <Stack.Screen name="SittingNote" getComponent={() => SittingNoteSheet} />
      <Stack.Screen name="SittingClient" getComponent={() => SittingClientSheet} />
      <Stack.Screen name="SittingRate" getComponent={() => SittingRateSheet} />
    </Stack.Group>
  </>
);
