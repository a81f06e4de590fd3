import { SHEET, Stack } from '../../navigation/stack';
import { OutgoingSheet } from './OutgoingSheet';
import { OutgoingsScreen } from './OutgoingsScreen';
import { PresetAmountSheet } from './PresetAmountSheet';
import { ThresholdScreen } from './ThresholdScreen';

export const monthScreens = (
  <>
    <Stack.Screen name="Threshold" getComponent={() => ThresholdScreen} />
    <Stack.Screen name="PresetAmount" getComponent={() => PresetAmountSheet} options={SHEET} />
    <Stack.Screen name="Outgoings" getComponent={() => OutgoingsScreen} />
    <Stack.Screen name="EditOutgoing" getComponent={() => OutgoingSheet} options={SHEET} />
  </>
);
