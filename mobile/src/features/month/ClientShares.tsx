import { formatCents } from '@wagelight/core/money/format';
import type { MonthFigures } from '@wagelight/core/month/figures';
import { formatDuration, speakDuration } from '@wagelight/core/time/format';
import { RADIUS } from '@wagelight/theme/metrics';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { themedStyles } from '../../ui/theme';

export function ClientShares({ figures }: { figures: MonthFigures }): ReactElement {
  const styles = useStyles();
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
            {figures.byClient.length > 1 && (
              <View style={styles.track}>
                <View
                  style={[styles.share, { width: `${(100 * gross) / (figures.gross || 1)}%` }]}
                />
              </View>
            )}
          </Column>
        ))}
      </Column>
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  words: { rowGap: 0 },
  track: { borderRadius: RADIUS.pill, backgroundColor: colors.track },
  share: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.primary.solid },
}));
