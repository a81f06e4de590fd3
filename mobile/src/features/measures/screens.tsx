import { SHEET, Stack } from '../../navigation/stack';
import { KeywordSheet } from './KeywordSheet';
import { RuleScreen } from './RuleScreen';
import { ScheduleSheet } from './ScheduleSheet';

export const measuresScreens = (
  <>
    <Stack.Screen name="Rule" getComponent={() => RuleScreen} />
    <Stack.Screen name="ReminderSchedule" getComponent={() => ScheduleSheet} options={SHEET} />
    <Stack.Screen name="ReminderKeyword" getComponent={() => KeywordSheet} options={SHEET} />
  </>
);
