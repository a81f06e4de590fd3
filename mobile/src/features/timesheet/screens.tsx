import { SHEET, Stack } from '../../navigation/stack';
import { PeriodSheet } from './PeriodSheet';
import { TimesheetClientSheet } from './TimesheetClientSheet';

export const timesheetScreens = (
  <Stack.Group screenOptions={SHEET}>
    <Stack.Screen name="TimesheetClient" getComponent={() => TimesheetClientSheet} />
    <Stack.Screen name="TimesheetPeriod" getComponent={() => PeriodSheet} />
  </Stack.Group>
);
