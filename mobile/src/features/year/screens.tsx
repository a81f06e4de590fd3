import { SHEET, Stack } from '../../navigation/stack';
import { FirstMonthSheet } from './trial/FirstMonthSheet';
import { RulingSheet } from './trial/RulingSheet';
import { TrialMonthScreen } from './trial/TrialMonthScreen';
import { TrialMonthsScreen } from './trial/TrialMonthsScreen';
import { YearScreen } from './YearScreen';

export const yearScreens = (
  <>
    <Stack.Screen name="Year" getComponent={() => YearScreen} />
    <Stack.Screen name="TrialMonths" getComponent={() => TrialMonthsScreen} />
    <Stack.Screen name="TrialMonth" getComponent={() => TrialMonthScreen} />
    <Stack.Screen name="FirstTrialMonth" getComponent={() => FirstMonthSheet} options={SHEET} />
    <Stack.Screen name="TrialRuling" getComponent={() => RulingSheet} options={SHEET} />
  </>
);
