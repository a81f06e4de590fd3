import { MOTION, RADIUS, SPACE } from '@wagelight/theme/metrics';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useClose } from '../navigation/useAppNavigation';
import { AboveKeyboard } from './AboveKeyboard';
import { Body, type BodyProps } from './Body';
import { IconButton } from './IconButton';
import { Row } from './layout';
import { noteTap } from './TapShield';
import { Text } from './Text';
import { LARGEST_STANDARD_SCALE } from './textScale';
import { themedStyles } from './theme';

/** A short form or choice, as tall as its content. Register its screen with `SHEET`. */
export function Sheet({ title, ...body }: BodyProps & { title: string }): ReactElement {
  const styles = useStyles();
  const close = useClose();
  const { bottom } = useSafeAreaInsets();
  const drop = useSharedValue<number>(SPACE.xxl);
  useEffect(() => drop.set(withTiming(0, { duration: MOTION.quick })), [drop]);
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));

  return (
    <AboveKeyboard style={styles.scrim}>
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={event => {
          noteTap(event);
          close();
        }}
      />
      <Animated.View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={close}
        style={[styles.sheet, { paddingBottom: Math.max(bottom, SPACE.sm) }, rising]}
      >
        <Row style={styles.header}>
          <Text
            variant="heading"
            role="heading"
            maxFontSizeMultiplier={LARGEST_STANDARD_SCALE}
            grow
          >
            {title}
          </Text>
          <IconButton icon={X} label="Close" onPress={close} />
        </Row>
        <Body {...body} />
      </Animated.View>
    </AboveKeyboard>
  );
}

const useStyles = themedStyles(colors => ({
  scrim: { backgroundColor: colors.scrim, overflow: 'hidden' },
  sheet: {
    flexShrink: 1,
    marginTop: SPACE.lg,
    borderTopLeftRadius: RADIUS.dialog,
    borderTopRightRadius: RADIUS.dialog,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  header: { paddingLeft: SPACE.lg, paddingRight: SPACE.xs, paddingTop: SPACE.sm },
}));
