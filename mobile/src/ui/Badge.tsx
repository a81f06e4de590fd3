import type { Tone } from '@wagelight/theme/colors';
import { RADIUS, SPACE } from '@wagelight/theme/metrics';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { Row } from './layout';
import { Text } from './Text';
import { useColors } from './theme';
import { usePulse } from './usePulse';

function LiveDot({ color }: { color: string }): ReactElement {
  return <Animated.View style={[styles.dot, { backgroundColor: color }, usePulse()]} />;
}

export function Badge({
  label,
  tone = 'primary',
  live,
}: {
  label: string;
  tone?: Tone;
  live?: boolean;
}): ReactElement {
  const { tint, text } = useColors()[tone];
  return (
    <Row style={styles.hug}>
      <Row gap="xs" style={[styles.badge, { backgroundColor: tint }]}>
        {live && <LiveDot color={text} />}
        <Text variant="caption" weight="bold" ink={tone}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  hug: { maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.md,
  },
  dot: { width: 7, height: 7, borderRadius: RADIUS.pill },
});
