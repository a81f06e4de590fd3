import type { NavigatorScreenParams } from '@react-navigation/native';
import type { BackupRoutes } from '../features/backup/routes';
import type { ClientRoutes } from '../features/clients/routes';
import type { FastRoutes } from '../features/fast/routes';
import type { MeasuresRoutes } from '../features/measures/routes';
import type { MonthRoutes } from '../features/month/routes';
import type { PaychecksRoutes } from '../features/paychecks/routes';
import type { PayRulesRoutes } from '../features/payRules/routes';
import type { SettingsRoutes } from '../features/settings/routes';
import type { SittingRoutes } from '../features/sitting/routes';
import type { TimerRoutes } from '../features/timer/routes';
import type { TimesheetRoutes } from '../features/timesheet/routes';
import type { YearRoutes } from '../features/year/routes';

export type TabRoutes = Record<
  'Today' | 'Timer' | 'Timesheet' | 'Month' | 'Measures' | 'Fast',
  undefined
>;

export type RootRoutes = { Tabs: NavigatorScreenParams<TabRoutes> } & BackupRoutes &
  ClientRoutes &
  FastRoutes &
  MeasuresRoutes &
  MonthRoutes &
  PaychecksRoutes &
  PayRulesRoutes &
  SettingsRoutes &
  SittingRoutes &
  TimerRoutes &
  TimesheetRoutes &
  YearRoutes;

export interface ScreenProps<Name extends keyof RootRoutes> {
  route: { params: RootRoutes[Name] };
}
