import { RADIUS, SPACE } from '@wagelight/theme/metrics';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Column } from './layout';
import { Text } from './Text';
import { themedStyles } from './theme';

export interface Bar {
  key: string;
  value: number;
  /** Above the bar. */
  valueLabel: string;
  /** Below the bar. */
  label: string;
  isCurrent: boolean;
}

const TALLEST = 96;
const SHORTEST = 5;
/** Seven labels share a line, and the spoken summary says the same. */
const LABEL_SCALE = 1.2;

export function BarChart({
  bars,
  summary,
}: {
  bars: readonly Bar[];
  summary: string;
}): ReactElement {
  const styles = useStyles();
  const most = Math.max(1, ...bars.map(bar => bar.value));
  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      {bars.map(({ key, value, valueLabel, label, isCurrent }) => (
        <Column key={key} gap="xs" centered style={styles.column}>
          {value > 0 && (
            <Text variant="caption" ink="muted" centered maxFontSizeMultiplier={LABEL_SCALE}>
              {valueLabel}
            </Text>
          )}
          <View
            style={[
              styles.bar,
              isCurrent && styles.current,
              value === 0 && styles.empty,
              { height: Math.max(SHORTEST, (value / most) * TALLEST) },
            ]}
          />
          <Text
            variant="caption"
            weight={isCurrent ? 'bold' : 'regular'}
            ink={isCurrent ? 'primary' : 'muted'}
            maxFontSizeMultiplier={LABEL_SCALE}
          >
            {label}
          </Text>
        </Column>
      ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end', paddingTop: SPACE.xs },
  column: { flex: 1 },
  bar: { width: 22, borderRadius: RADIUS.sm, backgroundColor: colors.softPrimary },
  current: { backgroundColor: colors.primary.solid },
  empty: { backgroundColor: colors.track },
}));
