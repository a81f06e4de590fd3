import { ESTIMATE_FOOTER } from '@wagelight/core/money/format';
import { SPACE } from '@wagelight/theme/metrics';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from './Text';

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

/** With large text, a footer taller than this share of the screen scrolls with the rest. */
const MOST_PINNED = 0.34;

/** The scrolling part of a tab, page or sheet, and its footer. */
export function Body({
  children,
  footer,
  showsMoney = false,
  isList = false,
}: BodyProps): ReactElement {
  const { height } = useWindowDimensions();
  const [footerHeight, setFooterHeight] = useState(0);
  const isPinned = isList || footerHeight <= height * MOST_PINNED;

  const foot = (Boolean(footer) || showsMoney) && (
    <View
      style={[styles.footer, !isPinned && styles.unpinned]}
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
    >
      {footer}
      {showsMoney && (
        <Text variant="caption" ink="muted" centered>
          {ESTIMATE_FOOTER}
        </Text>
      )}
    </View>
  );

  return (
    <>
      {isList ? (
        <View style={styles.list}>{children}</View>
      ) : (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          contentContainerStyle={CONTENT_STYLE}
        >
          {children}
          {!isPinned && foot}
        </ScrollView>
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
