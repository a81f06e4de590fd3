import { formatCents } from '@wagelight/core/money/format';
import type { MonthFigures } from '@wagelight/core/month/figures';
import { formatDuration, speakDuration } from '@wagelight/core/time/format';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Bar } from '../../ui/Bar';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';

export function ClientShares({ figures }: { figures: MonthFigures }): ReactElement {
  return (
    <Card label="Gross by client">
      <Column gap="md">
        {figures.byClient.map(({ id, name, seconds, gross }) => (
          <Column
            key={id}
            gap="xs"
            accessible
            role="group"
            aria-label={`${name}: ${formatCents(gross)}, ${speakDuration(seconds)}`}
          >
            <Row wrap style={styles.words}>
              <Text weight="bold" grow>
                {name}
              </Text>
              <Text variant="small" ink="muted">
                {formatDuration(seconds)}
              </Text>
              <Text weight="bold" figures>
                {formatCents(gross)}
              </Text>
            </Row>
            {figures.byClient.length > 1 && <Bar value={gross} scale={figures.gross} />}
          </Column>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ words: { rowGap: 0 } });
