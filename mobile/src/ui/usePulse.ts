import { MOTION } from '@wagelight/theme/metrics';
import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

/** A slow fade out and in. With Reduce Motion on, Reanimated leaves it still. */
export function usePulse(): ReturnType<typeof useAnimatedStyle<ViewStyle>> {
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.35, { duration: MOTION.pulse }), -1, true)),
    [opacity],
  );
  return useAnimatedStyle<ViewStyle>(() => ({ opacity: opacity.get() }));
}
