import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** The phone's Reduce Motion setting. Reanimated reads it only at launch. */
export function useReduceMotion(): { isOn: boolean; hasChanged: boolean } {
  const atLaunch = useReducedMotion();
  const [isOn, setIsOn] = useState(atLaunch);
  useEffect(() => {
    const listening = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsOn);
    return () => listening.remove();
  }, []);
  return { isOn, hasChanged: isOn !== atLaunch };
}
