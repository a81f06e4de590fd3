import { formatCents, formatShortAmount } from '@wagelight/core/money/format';
import type { Cents } from '@wagelight/core/money/money';
import { formatDuration, formatMonth, monthName, speakDuration } from '@wagelight/core/time/format';
import type { Side, YearMonth } from '@wagelight/core/year/figures';
import { SPACE } from '@wagelight/theme/metrics';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Bar } from '../../ui/Bar';
import { Row } from '../../ui/layout';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { useOpenMonth } from '../month/monthOnView';

const SIDE_WORDS: Record<Side, (amount: string) => string> = {
  under: amount => `Under ${amount}`,
  reached: amount => `Exactly ${amount}, not over`,
  over: amount => `Over ${amount}`,
  byPeriod: amount => `Paychecks for these days are over ${amount}`,
  paid: amount => `Paychecks dated this month are over ${amount}`,
  earnings: amount => `Over ${amount} with your paychecks`,
};

export function MonthBar({ figures, scale }: { figures: YearMonth; scale: Cents }): ReactElement {
  const { month, seconds, gross, threshold, amount, side } = figures;
  const openMonth = useOpenMonth();
  const standing = threshold && side && SIDE_WORDS[side](formatShortAmount(threshold.amount));
  const spoken = [formatMonth(month), formatCents(gross), speakDuration(seconds), standing];
  const needsNotice = side !== null && side !== 'under';
  const look = seconds > 0 ? ({ weight: 'bold' } as const) : ({ ink: 'muted' } as const);
  return (
    <Tappable
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => openMonth(month)}
      style={styles.row}
    >
      <Row wrap style={styles.words}>
        <Text variant="small" {...look} grow>
          {monthName(month)}
        </Text>
        {seconds > 0 && (
          <Text variant="small" ink="muted">
            {formatDuration(seconds)}
          </Text>
        )}
        <Text variant="small" {...look} figures style={styles.gross}>
          {formatCents(gross)}
        </Text>
      </Row>
      <Bar value={gross} scale={scale} mark={amount} tone={needsNotice ? 'warning' : 'primary'} />
      {needsNotice && (
        <Text variant="caption" weight="bold" ink="warning">
          {standing}
        </Text>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.lg, paddingVertical: 6 },
  words: { rowGap: 0 },
  gross: { minWidth: 72, textAlign: 'right' },
});
