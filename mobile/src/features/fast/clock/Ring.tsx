import { SPACE } from '@wagelight/theme/metrics';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useColors } from '../../../ui/theme';

const SIZE = 244;
const STROKE = 16;
const MIDDLE = SIZE / 2;
const RADIUS = (SIZE - STROKE) / 2;
const LENGTH = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: MIDDLE, cy: MIDDLE, r: RADIUS, strokeWidth: STROKE, fill: 'none' };

const Arc = memo(function Arc({ length }: { length: number }): ReactElement {
  const { solid, tint } = useColors().info;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.fromTop]}>
      <Svg width={SIZE} height={SIZE}>
        <Circle {...CIRCLE} stroke={tint} />
        {length > 0 && (
          <Circle
            {...CIRCLE}
            stroke={solid}
            strokeLinecap="round"
            strokeDasharray={[length, LENGTH]}
          />
        )}
      </Svg>
    </View>
  );
});

interface RingProps {
  /** From 0 to 1. */
  share: number;
  spoken: string;
  children: ReactNode;
}

export function Ring({ share, spoken, children }: RingProps): ReactElement {
  return (
    <View accessible role="timer" aria-label={spoken} style={styles.ring}>
      {/* In whole points, so that most ticks redraw nothing. */}
      <Arc length={Math.ceil(share * LENGTH)} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: STROKE + SPACE.sm,
  },
  fromTop: { transform: [{ rotate: '-90deg' }] },
});
