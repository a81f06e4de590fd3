import { formatCents } from '@wagelight/core/money/format';
import { runningExtras } from '@wagelight/core/today/totals';
import type { Clock } from '@wagelight/record/work/readClock';
import { SPACE } from '@wagelight/theme/metrics';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLive } from '../../store/useLive';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { perHour } from '../clients/rateWords';
import { ClockBadge, Earned, Elapsed } from './LiveFigures';

function PayRemark({ work }: NonNullable<Clock['running']>): ReactNode {
  const { overtimeRate, centsIfStopped } = useLive(now => runningExtras(work, now));
  const remark =
    centsIfStopped === null
      ? overtimeRate !== null && `Includes overtime at ${perHour(overtimeRate)}`
      : `Billed as ${formatCents(centsIfStopped)} if you stop now`;
  return (
    remark !== false && (
      <Text variant="small" ink="muted" centered>
        {remark}
      </Text>
    )
  );
}

export function ClockFace({ running }: Pick<Clock, 'running'>): ReactElement {
  return (
    <Column centered gap="xxs" style={styles.face}>
      <ClockBadge running={running} />
      <Elapsed running={running} variant="clock" />
      <Earned running={running} variant="figure" />
      {running && <PayRemark {...running} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  face: { flexGrow: 1, justifyContent: 'center', paddingTop: SPACE.xs },
});
