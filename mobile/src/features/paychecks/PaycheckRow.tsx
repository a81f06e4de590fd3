import { formatCents } from '@wagelight/core/money/format';
import type { AgainstClock } from '@wagelight/core/paychecks/againstClock';
import { periodOf, type Paycheck } from '@wagelight/core/paychecks/paycheck';
import { formatDay, formatDuration, formatRange, speakDuration } from '@wagelight/core/time/format';
import { SPACE } from '@wagelight/theme/metrics';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Badge } from '../../ui/Badge';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { differenceWords } from './differenceWords';

interface PaycheckRowProps {
  paycheck: Paycheck;
  clientName: string;
  clock: AgainstClock;
}

export function PaycheckRow({ paycheck, clientName, clock }: PaycheckRowProps): ReactElement {
  const navigation = useAppNavigation();
  const gross = formatCents(paycheck.gross);
  const verdict = differenceWords(clock);
  const details = (duration: (seconds: number) => string): string[] => [
    `Paid ${formatDay(paycheck.payDate)}, ${formatCents(paycheck.net)} net`,
    `For ${formatRange(periodOf(paycheck))}`,
    ...(clock.seconds > 0
      ? [`Timesheet: ${duration(clock.seconds)}, ${formatCents(clock.estimate)}`]
      : []),
  ];

  return (
    <Tappable
      aria-label={[clientName, `${gross} gross`, ...details(speakDuration), verdict].join(', ')}
      onPress={() => navigation.navigate('Paycheck', { paycheck })}
      style={styles.row}
    >
      <Column grow gap="xs">
        <Row wrap>
          <Text weight="bold" grow>
            {clientName}
          </Text>
          <Text weight="bold" figures>
            {gross}
          </Text>
        </Row>
        <Text variant="small" ink="muted">
          {details(formatDuration).join('\n')}
        </Text>
        <Badge
          label={verdict}
          tone={clock.difference < 0 ? 'warning' : clock.difference > 0 ? 'neutral' : 'primary'}
        />
      </Column>
      <Icon icon={ChevronRight} ink="muted" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, padding: SPACE.lg },
});
