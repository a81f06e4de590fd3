import type { Clock } from '@wagelight/record/work/readClock';
import { SPACE } from '@wagelight/theme/metrics';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../ui/layout';
import { ClockBadge, Earned, Elapsed } from './LiveFigures';

export function ClockFace({ running }: Pick<Clock, 'running'>): ReactElement {
  return (
    <Column centered gap="xxs" style={styles.face}>
      <ClockBadge running={running} />
      <Elapsed running={running} variant="clock" />
      <Earned running={running} variant="figure" />
    </Column>
  );
}

const styles = StyleSheet.create({
  face: { flexGrow: 1, justifyContent: 'center', paddingTop: SPACE.xs },
});
