import { createContext, useContext } from 'react';
import { useWindowDimensions, type AccessibilityProps, type TextProps } from 'react-native';

/** The most that the standard text sizes give. Beyond it lie iOS's accessibility sizes. */
export const LARGEST_STANDARD_SCALE = 1.35;

/** True where what stands side by side should stack instead. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > LARGEST_STANDARD_SCALE;
}

export const IsInFooterContext = createContext(false);

/**
 * As in iOS's own bars, a footer's controls stop growing so that they stay under the thumb, and a
 * long press enlarges them. Gives props for the control and for its label.
 */
export function useFooterScale(label: string): { control?: AccessibilityProps; text?: TextProps } {
  if (!useContext(IsInFooterContext)) return {};
  return {
    control: { accessibilityShowsLargeContentViewer: true, accessibilityLargeContentTitle: label },
    text: { maxFontSizeMultiplier: LARGEST_STANDARD_SCALE },
  };
}
