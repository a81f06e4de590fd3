import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import { readRunningSitting } from '@wagelight/record/work/readSitting';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Sun from 'lucide-react-native/icons/sun';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement, ReactNode } from 'react';
import { useRecordQuery } from '../data/useRecordQuery';
import { FastScreen } from '../features/fast/FastScreen';
import { MeasuresScreen } from '../features/measures/MeasuresScreen';
import { MonthScreen } from '../features/month/MonthScreen';
import { TimerScreen } from '../features/timer/TimerScreen';
import { TimesheetScreen } from '../features/timesheet/TimesheetScreen';
import { TodayScreen } from '../features/today/TodayScreen';
import { IsOnViewContext } from '../store/useLive';
import { DRAWING_FAILED, ErrorBoundary } from '../ui/ErrorBoundary';
import { Icon } from '../ui/Icon';
import { Failure } from '../ui/Placeholder';
import { FloatingTabBar } from './FloatingTabBar';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

function withIcon(icon: LucideIcon): BottomTabNavigationOptions {
  return { tabBarIcon: ({ color }) => <Icon icon={icon} color={color} /> };
}

/** A tab that is not on view does not tick, and one that fails leaves the others working. */
function TabFrame({ routeKey, children }: { routeKey: string; children: ReactNode }): ReactElement {
  const isOnView = useNavigationState(state => state.routes[state.index]?.key === routeKey);
  return (
    <IsOnViewContext value={isOnView}>
      <ErrorBoundary fallback={retry => <Failure {...DRAWING_FAILED} onRetry={retry} />}>
        {children}
      </ErrorBoundary>
    </IsOnViewContext>
  );
}

export function Tabs(): ReactElement {
  const { data: running } = useRecordQuery(readRunningSitting);
  return (
    <Tab.Navigator
      tabBar={props => <FloatingTabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => <TabFrame routeKey={route.key}>{children}</TabFrame>}
    >
      <Tab.Screen name="Today" component={TodayScreen} options={withIcon(Sun)} />
      <Tab.Screen
        name="Timer"
        getComponent={() => TimerScreen}
        options={{ ...withIcon(Timer), tabBarBadge: running ? 'clock running' : undefined }}
      />
      <Tab.Screen
        name="Timesheet"
        getComponent={() => TimesheetScreen}
        options={withIcon(FileText)}
      />
      <Tab.Screen name="Month" getComponent={() => MonthScreen} options={withIcon(CalendarDays)} />
      <Tab.Screen
        name="Measures"
        getComponent={() => MeasuresScreen}
        options={withIcon(BookOpen)}
      />
      <Tab.Screen name="Fast" getComponent={() => FastScreen} options={withIcon(Hourglass)} />
    </Tab.Navigator>
  );
}
