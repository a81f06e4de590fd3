import { formatCents } from '@wagelight/core/money/format';
import { formatMinutes, speakDuration } from '@wagelight/core/time/format';
import type { Figures } from '@wagelight/core/work/figures';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';

type FigureLineProps = { title: string; figures: Figures } & Pick<
  ComponentProps<typeof Text>,
  'variant' | 'ink' | 'weight'
>;

export function speakFigures({ worked, cents }: Figures): string {
  const time = speakDuration(worked.minutes * 60);
  return cents === null ? time : `${time}, ${formatCents(cents)}`;
}

/** A title, with hours and money in columns at the right. */
export function FigureLine({ title, figures, ...look }: FigureLineProps): ReactElement {
  return (
    <Row
      wrap
      accessible
      role="group"
      aria-label={`${title}: ${speakFigures(figures)}`}
      style={styles.line}
    >
      <Text {...look} grow style={styles.title}>
        {title}
      </Text>
      <Row>
        <Text {...look} figures>
          {formatMinutes(figures.worked.minutes)}
        </Text>
        {figures.cents !== null && (
          <Text {...look} figures style={styles.money}>
            {formatCents(figures.cents)}
          </Text>
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start', justifyContent: 'flex-end', rowGap: 0 },
  title: { flexBasis: '45%' },
  money: { minWidth: 72, textAlign: 'right' },
});
