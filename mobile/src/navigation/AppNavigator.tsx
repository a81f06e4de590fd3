import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { memoize } from '@wagelight/core/collections';
import { COLORS, type Scheme } from '@wagelight/theme/colors';
import type { ReactElement } from 'react';
import { ReducedMotionConfig, ReduceMotion } from 'react-native-reanimated';
import { backupScreens } from '../features/backup/screens';
import { clientScreens } from '../features/clients/screens';
import { fastScreens } from '../features/fast/screens';
import { measuresScreens } from '../features/measures/screens';
import { monthScreens } from '../features/month/screens';
import { paychecksScreens } from '../features/paychecks/screens';
import { payRulesScreens } from '../features/payRules/screens';
import { settingsScreens } from '../features/settings/screens';
import { sittingScreens } from '../features/sitting/screens';
import { timerScreens } from '../features/timer/screens';
import { timesheetScreens } from '../features/timesheet/screens';
import { yearScreens } from '../features/year/screens';
import { useScheme } from '../ui/theme';
import { ScreenFrame } from './ScreenFrame';
import { Stack } from './stack';
import { Tabs } from './Tabs';
import { useLinks } from './useLinks';
import { useReduceMotion } from './useReduceMotion';

const navigationTheme = memoize((scheme: Scheme) => {
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return { ...base, colors: { ...base.colors, background: COLORS[scheme].page } };
});

export function AppNavigator(): ReactElement {
  const reduceMotion = useReduceMotion();
  return (
    <NavigationContainer
      {...useLinks()}
      theme={navigationTheme(useScheme())}
      documentTitle={{ enabled: false }}
    >
      {reduceMotion.hasChanged && (
        <ReducedMotionConfig mode={reduceMotion.isOn ? ReduceMotion.Always : ReduceMotion.Never} />
      )}
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: reduceMotion.isOn ? 'fade' : 'default' }}
        screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        {backupScreens}
        {clientScreens}
        {fastScreens}
        {measuresScreens}
        {monthScreens}
        {paychecksScreens}
        {payRulesScreens}
        {settingsScreens}
        {sittingScreens}
        {timerScreens}
        {timesheetScreens}
        {yearScreens}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
