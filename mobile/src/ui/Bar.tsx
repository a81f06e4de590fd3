import type { Tone } from '@wagelight/theme/colors';
import { RADIUS } from '@wagelight/theme/metrics';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles, useColors } from './theme';

interface BarProps {
  value: number;
  /** The value that fills the bar. */
  scale: number;
  /** A value drawn across the bar. */
  mark?: number | null;
  tone?: Tone;
}

/** A picture only: whatever holds it says the same in words. */
export function Bar({ value, scale, mark = null, tone = 'primary' }: BarProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useColors()[tone].solid;
  const share = (part: number): `${number}%` => `${Math.min(100, (100 * part) / (scale || 1))}%`;
  return (
    <View aria-hidden style={styles.bar}>
      <View style={styles.track}>
        <View style={[styles.fill, { width: share(value), backgroundColor }]} />
      </View>
      {mark !== null && <View style={[styles.mark, { left: share(mark) }]} />}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: { paddingVertical: 3 },
  track: { borderRadius: RADIUS.pill, backgroundColor: colors.track },
  fill: { height: 8, borderRadius: RADIUS.pill },
  mark: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 4,
    marginLeft: -2,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.text,
  },
}));
