import { formatCents } from '@wagelight/core/money/format';
import { formatMinutes, speakDuration } from '@wagelight/core/time/format';
import type { Figures } from '@wagelight/core/work/figures';
import type { LucideIcon } from 'lucide-react-native';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';

type FigureLineProps = { title: string; icon?: LucideIcon; figures: Figures } & Pick<
  ComponentProps<typeof Text>,
  'variant' | 'ink' | 'weight'
>;

export function speakFigures({ worked, cents }: Figures): string {
  const time = speakDuration(worked.minutes * 60);
  return cents === null ? time : `${time}, ${formatCents(cents)}`;
}

/** A title, with hours and money in columns at the right. */
export function FigureLine({ title, icon, figures, ...look }: FigureLineProps): ReactElement {
  return (
    <Row
      wrap
      accessible
      role="group"
      aria-label={`${title}: ${speakFigures(figures)}`}
      style={styles.line}
    >
      <Row gap="xs" style={styles.title}>
        {icon && <Icon icon={icon} size="small" ink="primary" />}
        <Text {...look} grow>
          {title}
        </Text>
      </Row>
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
  title: { flexGrow: 1, flexShrink: 1, flexBasis: '45%' },
  money: { minWidth: 72, textAlign: 'right' },
});
