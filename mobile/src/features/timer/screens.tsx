import { SHEET, Stack } from '../../navigation/stack';
import { NoteSheet } from './NoteSheet';
import { StopAtSheet } from './StopAtSheet';
import { TimerClientSheet } from './TimerClientSheet';

export const timerScreens = (
  <Stack.Group screenOptions={SHEET}>
    <Stack.Screen name="TimerClient" getComponent={() => TimerClientSheet} />
    <Stack.Screen name="Note" getComponent={() => NoteSheet} />
    <Stack.Screen name="StopAt" getComponent={() => StopAtSheet} />
  </Stack.Group>
);
