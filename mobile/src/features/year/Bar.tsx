import { RADIUS } from '@wagelight/theme/metrics';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../ui/theme';

interface BarProps {
  value: number;
  /** The value that fills the bar. */
  scale: number;
  /** Drawn as a mark across the bar. */
  limit: number | null;
}

/** A picture only: whatever holds it says the same in words. */
export function Bar({ value, scale, limit }: BarProps): ReactElement {
  const styles = useStyles();
  const share = (part: number): `${number}%` => `${Math.min(100, (100 * part) / scale)}%`;
  const isOver = limit !== null && value > limit;
  return (
    <View aria-hidden style={styles.bar}>
      <View style={styles.track}>
        <View style={[styles.fill, isOver && styles.over, { width: share(value) }]} />
      </View>
      {limit !== null && <View style={[styles.mark, { left: share(limit) }]} />}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: { paddingVertical: 3 },
  track: { borderRadius: RADIUS.pill, backgroundColor: colors.track },
  fill: { height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.primary.solid },
  over: { backgroundColor: colors.warning.solid },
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
