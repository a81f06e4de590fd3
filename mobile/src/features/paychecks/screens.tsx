import { SHEET, Stack } from '../../navigation/stack';
import { PaycheckScreen } from './PaycheckScreen';
import { PaychecksScreen } from './PaychecksScreen';
import { EditReportSheet } from './reports/EditReportSheet';
import { LogReportScreen } from './reports/LogReportScreen';
import { ReportScreen } from './reports/ReportScreen';
import { ReportsScreen } from './reports/ReportsScreen';
import { WageReportScreen } from './wageReport/WageReportScreen';

export const paychecksScreens = (
  <>
    <Stack.Screen name="Paychecks" getComponent={() => PaychecksScreen} />
    <Stack.Screen name="Paycheck" getComponent={() => PaycheckScreen} />
    <Stack.Screen name="WageReport" getComponent={() => WageReportScreen} />
    <Stack.Screen name="Reports" getComponent={() => ReportsScreen} />
    <Stack.Screen name="LogReport" getComponent={() => LogReportScreen} />
    <Stack.Screen name="Report" getComponent={() => ReportScreen} />
    <Stack.Screen name="EditReport" getComponent={() => EditReportSheet} options={SHEET} />
  </>
);
