import { breakStart } from '@wagelight/core/work/sitting';
import type { Clock } from '@wagelight/record/work/readClock';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { BreakButton } from '../timer/BreakButton';
import { ClockBadge, Earned, Elapsed } from '../timer/LiveFigures';
import { StartStopButton } from '../timer/StartStopButton';

export function QuickClock({ clock }: { clock: Clock }): ReactElement {
  const { client, taskName, running } = clock;
  return (
    <Card>
      <Row wrap gap="md">
        <Column grow gap="xxs" style={styles.figures}>
          <ClockBadge running={running} />
          <Elapsed running={running} variant="figure" />
          <Row wrap gap="xs">
            {running && <Earned running={running} variant="small" />}
            <Text variant="small" ink="muted">
              {running ? `· ${client.name}` : `${client.name} · ${taskName}`}
            </Text>
          </Row>
        </Column>
        <StartStopButton clock={clock} />
      </Row>
      {running && breakStart(running.sitting) !== null && <BreakButton isOnBreak />}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexBasis: '55%' },
});
