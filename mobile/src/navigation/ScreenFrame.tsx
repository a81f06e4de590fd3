import { useIsFocused, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenQuestion } from '../store/questions';
import { DRAWING_FAILED, ErrorBoundary } from '../ui/ErrorBoundary';
import { Failure } from '../ui/Placeholder';
import { QuestionDialog } from '../ui/QuestionDialog';
import { Sheet } from '../ui/Sheet';
import { TapShield } from '../ui/TapShield';
import { ToastBanner } from '../ui/ToastBanner';

/** iOS presents a sheet above the app's root view, so the top screen draws dialogs and toasts. */
export function ScreenFrame({ children }: { children: ReactNode }): ReactElement {
  const { name } = useRoute();
  const isOnTop = useIsFocused();
  const isAsking = useOpenQuestion(question => question !== null);
  return (
    <>
      {/* Always a native view, or iOS would move the whole screen into one for each dialog. */}
      <View
        testID={`screen ${name}`}
        collapsable={false}
        aria-hidden={isAsking}
        style={styles.screen}
      >
        <ErrorBoundary
          fallback={retry => (
            <Sheet title="Wagelight">
              <Failure {...DRAWING_FAILED} onRetry={retry} />
            </Sheet>
          )}
        >
          {children}
        </ErrorBoundary>
      </View>
      {isOnTop && <ToastBanner />}
      {isOnTop && <QuestionDialog />}
      {isOnTop && <TapShield />}
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
