import { ESTIMATE_FOOTER } from '@wagelight/core/money/format';
import { SPACE } from '@wagelight/theme/metrics';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRoom } from './AboveKeyboard';
import { Scroller } from './Scroller';
import { Text } from './Text';
import { IsInFooterContext, LARGEST_STANDARD_SCALE, useIsTextLarge } from './textScale';

export interface BodyProps {
  children: ReactNode;
  /** The main actions, kept under the thumb. */
  footer?: ReactNode;
  /** Adds the estimate footer, which every screen with money must carry. */
  showsMoney?: boolean;
  /** The child is a list that scrolls by itself. Give it `CONTENT_STYLE`. */
  isList?: boolean;
}

export const CONTENT_STYLE = {
  flexGrow: 1,
  gap: SPACE.md,
  paddingHorizontal: SPACE.lg,
  paddingTop: SPACE.xs,
  paddingBottom: SPACE.md,
} as const;

/** With large text or the keyboard up, a footer past this share of the room scrolls with the rest. */
const MOST_PINNED = 0.34;

/** The scrolling part of a tab, page or sheet, and its footer. */
export function Body({
  children,
  footer,
  showsMoney = false,
  isList = false,
}: BodyProps): ReactElement {
  const room = useRoom();
  const [footerHeight, setFooterHeight] = useState(0);
  const isPinned = isList || footerHeight <= room * MOST_PINNED;
  // Large text gives the pinned room to the actions first.
  const estimateScrolls = useIsTextLarge() && !isList;

  const estimate = showsMoney && (
    <Text
      variant="caption"
      ink="muted"
      centered
      {...(isList && { maxFontSizeMultiplier: LARGEST_STANDARD_SCALE })}
    >
      {ESTIMATE_FOOTER}
    </Text>
  );
  const foot = (Boolean(footer) || (showsMoney && !estimateScrolls)) && (
    <View
      style={[styles.footer, !isPinned && styles.unpinned]}
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
    >
      <IsInFooterContext value>{footer}</IsInFooterContext>
      {!estimateScrolls && estimate}
    </View>
  );

  return (
    <>
      {isList ? (
        <View style={styles.list}>{children}</View>
      ) : (
        <Scroller contentStyle={CONTENT_STYLE}>
          {children}
          {!isPinned && foot}
          {estimateScrolls && estimate}
        </Scroller>
      )}
      {isPinned && foot}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  footer: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  unpinned: { marginHorizontal: -SPACE.lg },
});
