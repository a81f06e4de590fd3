import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenQuestion } from '../store/questions';
import { DRAWING_FAILED, ErrorBoundary } from '../ui/ErrorBoundary';
import { Failure } from '../ui/Placeholder';
import { QuestionDialog } from '../ui/QuestionDialog';
import { Sheet } from '../ui/Sheet';
import { ToastBanner } from '../ui/ToastBanner';

/** iOS presents a sheet above the app's root view, so the top screen draws dialogs and toasts. */
export function ScreenFrame({ children }: { children: ReactNode }): ReactElement {
  const isOnTop = useIsFocused();
  const isAsking = useOpenQuestion(question => question !== null);
  return (
    <>
      <View aria-hidden={isAsking} style={styles.screen}>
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
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
