import { SHEET, Stack } from '../../navigation/stack';
import { PayRulesScreen } from './PayRulesScreen';
import { RateHistoryScreen } from './RateHistoryScreen';
import { RateSheet } from './RateSheet';

export const payRulesScreens = (
  <>
    <Stack.Screen name="PayRules" getComponent={() => PayRulesScreen} />
    <Stack.Screen name="RateHistory" getComponent={() => RateHistoryScreen} />
    <Stack.Screen name="Rate" getComponent={() => RateSheet} options={SHEET} />
  </>
);
