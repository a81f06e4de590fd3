import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CoachQueue } from './src/features/fast/coach/CoachQueue';
import { AppNavigator } from './src/navigation/AppNavigator';
import { ICloudCopySync } from './src/providers/ICloudCopySync';
import { LockScreenSync } from './src/providers/LockScreenSync';
import { NotificationSync } from './src/providers/NotificationSync';
import { RecordProvider } from './src/providers/RecordProvider';
import { Ticker } from './src/providers/Ticker';
import { ToastAnnouncer } from './src/providers/ToastAnnouncer';
import { ServicesContext } from './src/services/context';
import type { Services } from './src/services/services';
import { DRAWING_FAILED, ErrorBoundary } from './src/ui/ErrorBoundary';
import { Failure } from './src/ui/Placeholder';
import { themedStyles, ThemeProvider } from './src/ui/theme';

export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider>
            <Root />
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </ServicesContext>
  );
}

function Root(): ReactElement {
  return (
    <GestureHandlerRootView style={useStyles().root}>
      <RecordProvider>
        <ErrorBoundary fallback={retry => <Failure {...DRAWING_FAILED} onRetry={retry} />}>
          <Ticker />
          <ToastAnnouncer />
          <LockScreenSync />
          <NotificationSync />
          <ICloudCopySync />
          <CoachQueue />
          <AppNavigator />
        </ErrorBoundary>
      </RecordProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles(colors => ({
  root: { flex: 1, backgroundColor: colors.page },
}));
