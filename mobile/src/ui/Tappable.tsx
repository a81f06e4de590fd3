import { MOTION, TARGET } from '@wagelight/theme/metrics';
import { useLayoutEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  StyleSheet,
  type AccessibilityProps,
  type GestureResponderEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useServices } from '../services/context';
import type { Haptic } from '../services/device';
import { showFailure } from '../store/toasts';
import { DOUBLE_TAP_WINDOW, noteTap, shieldTap, type Tap } from './TapShield';
import { useColors } from './theme';

/** If it returns a promise, the control waits for it, and shows a toast if it rejects. */
export type PressHandler = () => unknown;

export interface TappableProps extends AccessibilityProps {
  onPress: PressHandler;
  children: ReactNode;
  disabled?: boolean;
  haptic?: Haptic;
  style?: StyleProp<ViewStyle>;
  onPressIn?: () => void;
  onPressOut?: () => void;
}

/** The base of every control. */
export function Tappable({
  onPress,
  children,
  disabled = false,
  haptic = 'selection',
  style,
  ...rest
}: TappableProps): ReactElement {
  const { haptics } = useServices();
  const isWaiting = useRef(false);
  const [showsWaiting, setShowsWaiting] = useState(false);
  const lastTap = useRef<Tap>(null);
  useLayoutEffect(() => () => shieldTap(lastTap.current), []);

  const setWaiting = (waiting: boolean): void => {
    isWaiting.current = waiting;
    setShowsWaiting(waiting);
  };

  const press = (event: GestureResponderEvent): void => {
    if (isWaiting.current) return;
    lastTap.current = noteTap(event);
    haptics.play(haptic);
    const result = onPress();
    if (!(result instanceof Promise)) return;
    setWaiting(true);
    // Start turns into Stop under the finger, so the second tap of a double tap must miss.
    const pause = new Promise<void>(resolve => setTimeout(resolve, DOUBLE_TAP_WINDOW));
    void Promise.all([result.catch(showFailure), pause]).then(() => setWaiting(false));
  };

  return (
    <TouchableRipple
      role="button"
      borderless
      rippleColor={useColors().pressed}
      disabled={disabled || showsWaiting}
      onPress={press}
      style={[styles.target, style]}
      {...rest}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

/** A control that also springs under the finger. `outerStyle` places it among its neighbors. */
export function SpringTappable({
  outerStyle,
  ...rest
}: TappableProps & { outerStyle?: StyleProp<ViewStyle> }): ReactElement {
  const scale = useSharedValue(1);
  const springing = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const springTo = (value: number) => (): void => scale.set(withSpring(value, MOTION.spring));
  return (
    <Animated.View style={[outerStyle, springing]}>
      <Tappable onPressIn={springTo(MOTION.pressedScale)} onPressOut={springTo(1)} {...rest} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center' },
});
