import { sittingTotals } from '@wagelight/core/editing/totals';
import { yearOf } from '@wagelight/core/time/calendar';
import { formatWeekdayAndDay, formatDuration } from '@wagelight/core/time/format';
import { dayOf } from '@wagelight/core/time/zone';
import { breakStart } from '@wagelight/core/work/sitting';
import type { SittingDetails } from '@wagelight/record/editing/readSittingDetails';
import { SPACE } from '@wagelight/theme/metrics';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useLive, useLiveWords } from '../../store/useLive';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card, RowCard } from '../../ui/Card';
import { Column, Row } from '../../ui/layout';
import { LinkRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { PayLine } from './PayLine';
import { useShownParts } from './shownParts';
import { spanWords } from './spanWords';
import { Strip } from './Strip';

function LivePay({ work, sitting }: SittingDetails): ReactElement {
  return <PayLine {...useLive(now => sittingTotals(work, sitting, now))} />;
}

/** The sitting at a glance, then each of its tasks and breaks. */
export function SittingParts(details: SittingDetails): ReactElement {
  const { sitting } = details;
  const navigation = useAppNavigation();
  const parts = useShownParts(details);
  const day = dayOf(sitting.start, sitting.zone);
  const span = useLiveWords(at => spanWords(sitting, sitting.zone, day, at));
  const isOnBreak = breakStart(sitting) !== null;

  return (
    <>
      <Card style={styles.summary}>
        <Column>
          <Text variant="heading" role="heading">
            {formatWeekdayAndDay(day)}, {yearOf(day)}
          </Text>
          <Row wrap gap="xs">
            <Text ink="muted" grow>
              {span}
            </Text>
            {isOnBreak && <Badge label="On a break" tone="warning" />}
            {sitting.end === null && !isOnBreak && <Badge label="Running" live />}
            {sitting.byHand && <Badge label="Changed by hand" tone="neutral" />}
          </Row>
        </Column>
        <Strip parts={parts} />
        <LivePay {...details} />
        <Button
          label={sitting.end === null ? 'Change start' : 'Change start or end'}
          icon={Clock}
          fill="outline"
          onPress={() => navigation.navigate('SittingTimes', { sitting })}
        />
      </Card>
      <Section title="Tasks and breaks">
        <RowCard>
          {parts.map(({ part, name, times, seconds, ground }) => (
            <LinkRow
              key={part.start}
              title={name}
              hint={times}
              value={formatDuration(seconds)}
              spokenAction="edit"
              swatch={<View style={[styles.swatch, ground]} />}
              onPress={() =>
                part.taskId === null
                  ? navigation.navigate('SittingBreak', { sitting, part })
                  : navigation.navigate('SittingTask', { sitting, part, taskName: name })
              }
            />
          ))}
          <LinkRow
            title="Add a break"
            trailingIcon={Plus}
            onPress={() => navigation.navigate('SittingBreak', { sitting })}
          />
        </RowCard>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACE.md },
  swatch: { width: SPACE.md, height: SPACE.xxl, borderRadius: SPACE.xs },
});
