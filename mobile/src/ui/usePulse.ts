import { MOTION } from '@wagelight/theme/metrics';
import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

// Then it rests: endless motion distracts, and drains the battery through a long shift.
const PULSES = 2;

/** A slow fade out and in. With Reduce Motion on, Reanimated leaves it still. */
export function usePulse(): ReturnType<typeof useAnimatedStyle<ViewStyle>> {
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.35, { duration: MOTION.pulse }), PULSES * 2, true)),
    [opacity],
  );
  return useAnimatedStyle<ViewStyle>(() => ({ opacity: opacity.get() }));
}
