import { TARGET } from '@wagelight/theme/metrics';
import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';
import { useOpenQuestion } from '../store/questions';

export const DOUBLE_TAP_WINDOW = 400;

export interface Tap {
  left: number;
  top: number;
}

const useLastTap = create<{ tap: Tap | null; isShielded: boolean }>(() => ({
  tap: null,
  isShielded: false,
}));

/** Remembers where a tap fell, for as long as a second one may follow it. */
export function noteTap({ nativeEvent }: GestureResponderEvent): Tap {
  const tap = { left: nativeEvent.pageX, top: nativeEvent.pageY };
  useLastTap.setState({ tap, isShielded: false });
  setTimeout(
    () => useLastTap.setState(last => (last.tap === tap ? { tap: null } : last)),
    DOUBLE_TAP_WINDOW,
  );
  return tap;
}

/** Says that something else has come under the finger since this tap. */
export function shieldTap(tap: Tap | null): void {
  if (tap && useLastTap.getState().tap === tap) useLastTap.setState({ isShielded: true });
}

/** Takes the second tap of a double tap whose first opened or closed something. */
export function TapShield(): ReactNode {
  const question = useOpenQuestion();
  useLayoutEffect(() => shieldTap(useLastTap.getState().tap), [question]);
  const spot = useLastTap(({ tap, isShielded }) => isShielded && tap);
  return spot && <View collapsable={false} style={[styles.shield, spot]} />;
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: 2 * TARGET, height: 2 * TARGET, margin: -TARGET },
});
