import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ClientRoutes } from '../features/clients/routes';
import type { SettingsRoutes } from '../features/settings/routes';
import type { TimerRoutes } from '../features/timer/routes';
import type { TimesheetRoutes } from '../features/timesheet/routes';

export type TabRoutes = {
  Today: undefined;
  Timer: undefined;
  Timesheet: undefined;
};

export type RootRoutes = { Tabs: NavigatorScreenParams<TabRoutes> } & ClientRoutes &
  SettingsRoutes &
  TimerRoutes &
  TimesheetRoutes;

export interface ScreenProps<Name extends keyof RootRoutes> {
  route: { params: RootRoutes[Name] };
}
