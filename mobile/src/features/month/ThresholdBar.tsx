import type { Progress } from '@wagelight/core/month/figures';
import { NEAR_PERCENT, nearMark } from '@wagelight/core/month/threshold';
import type { Tone } from '@wagelight/theme/colors';
import { RADIUS } from '@wagelight/theme/metrics';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles, useColors } from '../../ui/theme';

export function toneOf({ gross, amount }: Progress): Tone {
  return gross >= nearMark(amount) ? 'warning' : 'primary';
}

/** Gross against the amount, with a mark where the first alert falls. */
export function ThresholdBar({ progress }: { progress: Progress }): ReactElement {
  const styles = useStyles();
  const percent = Math.min(100, (100 * progress.gross) / progress.amount);
  const backgroundColor = useColors()[toneOf(progress)].solid;
  return (
    <View
      accessible
      role="img"
      aria-label={`${Math.floor(percent)}% of the amount`}
      style={styles.bar}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%`, backgroundColor }]} />
      </View>
      <View style={styles.mark} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: { height: 16, justifyContent: 'center' },
  track: {
    height: 10,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.track,
    overflow: 'hidden',
  },
  fill: { flex: 1, borderRadius: RADIUS.pill },
  mark: {
    position: 'absolute',
    left: `${NEAR_PERCENT}%`,
    width: 2,
    height: '100%',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.muted,
  },
}));
