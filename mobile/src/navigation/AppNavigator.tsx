import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { memoize } from '@wagelight/core/collections';
import { COLORS, type Scheme } from '@wagelight/theme/colors';
import type { ReactElement } from 'react';
import { clientScreens } from '../features/clients/screens';
import { settingsScreens } from '../features/settings/screens';
import { timerScreens } from '../features/timer/screens';
import { timesheetScreens } from '../features/timesheet/screens';
import { useScheme } from '../ui/theme';
import { ScreenFrame } from './ScreenFrame';
import { Stack } from './stack';
import { Tabs } from './Tabs';

const navigationTheme = memoize((scheme: Scheme) => {
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return { ...base, colors: { ...base.colors, background: COLORS[scheme].page } };
});

export function AppNavigator(): ReactElement {
  return (
    <NavigationContainer theme={navigationTheme(useScheme())} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        {clientScreens}
        {settingsScreens}
        {timerScreens}
        {timesheetScreens}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
