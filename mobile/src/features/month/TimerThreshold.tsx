import { formatCents, formatShortAmount } from '@wagelight/core/money/format';
import { progressOf, type Watch } from '@wagelight/core/month/figures';
import { timeLeftWords } from '@wagelight/core/month/words';
import { payStanding } from '@wagelight/core/paychecks/warning';
import { yearOf } from '@wagelight/core/time/calendar';
import { formatDuration, speakDuration } from '@wagelight/core/time/format';
import type { Client } from '@wagelight/core/work/client';
import { readWatchAndClient } from '@wagelight/record/month/readMonth';
import { SPACE } from '@wagelight/theme/metrics';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { useRecordQuery } from '../../data/useRecordQuery';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useLive, useLiveWords } from '../../store/useLive';
import { RowCard } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { LinkRow } from '../../ui/ListRow';
import { NotLoaded } from '../../ui/Loaded';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { NotificationTrouble } from '../settings/NotificationTrouble';
import { MissingFigure } from './MissingFigure';
import { StandingLine } from './StandingLine';
import { ThresholdBar } from './ThresholdBar';
import { ComingPaychecks, TimerWarnings } from './TimerWarnings';
import { useTimeLeft } from './useTimeLeft';
import { useWatchedMonth } from './useWatchedMonth';

interface Watched {
  watch: Watch;
  client: Client;
}

function HoursLeft({ watch, client }: Watched): ReactElement {
  const left = useTimeLeft(watch, client);
  const { shown, spoken } = useLiveWords(at => ({
    shown: timeLeftWords(left, at, formatDuration),
    spoken: timeLeftWords(left, at, speakDuration),
  }));
  const isClose = left.reachesAt !== null || left.isOverIfStopped;
  return (
    <Column accessible role="group" aria-label={spoken}>
      <Text
        variant="small"
        ink={isClose ? 'warning' : 'muted'}
        weight={isClose ? 'bold' : 'regular'}
      >
        {shown}
      </Text>
    </Column>
  );
}

function ThresholdCard({ watch, client, onEdit }: Watched & { onEdit: () => void }): ReactElement {
  const { label, amount, meaning } = watch.threshold;
  const progress = useLiveWords(at => progressOf(watch, at));
  const pay = useLive(now => payStanding(watch, now));
  const gross = formatCents(progress.gross);
  const ofAmount = `of ${formatShortAmount(amount)}`;
  return (
    <RowCard>
      <Column>
        <Tappable
          aria-label={`${label}, ${gross} ${ofAmount}, change the threshold`}
          onPress={onEdit}
          style={styles.heading}
        >
          <Row wrap gap="xs">
            <Text weight="bold" grow>
              {label}
            </Text>
            <Text variant="small" ink="muted" figures>
              <Text variant="small" weight="bold" figures>
                {gross}
              </Text>{' '}
              {ofAmount}
            </Text>
            <Icon icon={ChevronRight} size="small" ink="muted" />
          </Row>
        </Tappable>
        <Column gap="xs" style={styles.body}>
          <ThresholdBar progress={progress} pay={pay} />
          <TimerWarnings watch={watch} />
          <Column>
            <StandingLine progress={progress} />
            {progress.gross < progress.amount && <HoursLeft watch={watch} client={client} />}
            {pay?.state === 'near' && (
              <Text variant="small" ink="warning" weight="bold">
                Only {formatCents(pay.gap)} is left {pay.way}.
              </Text>
            )}
          </Column>
          {meaning !== '' && (
            <>
              <Divider style={styles.divider} />
              <Text variant="small">{meaning}</Text>
            </>
          )}
        </Column>
      </Column>
    </RowCard>
  );
}

export function TimerThreshold({ client }: { client: Client }): ReactNode {
  const navigation = useAppNavigation();
  const month = useWatchedMonth();
  // Today's tile has read this already, so the card is there when the tab opens.
  const query = useRecordQuery(readWatchAndClient, month);
  const edit = (): void => navigation.navigate('Threshold', { month });

  if (!query.isSuccess) return query.isError && <NotLoaded query={query} />;
  if (!query.data) {
    return (
      <RowCard>
        <LinkRow
          icon={Gauge}
          title="Set a threshold"
          hint="Watch a monthly amount"
          onPress={edit}
        />
      </RowCard>
    );
  }
  return (
    <>
      <ThresholdCard watch={query.data.watch} client={client} onEdit={edit} />
      {query.data.watch.threshold.alertAt80 && <NotificationTrouble isAlertOn />}
      <MissingFigure threshold={query.data.watch.threshold} year={yearOf(month)} />
      <ComingPaychecks />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingLeft: SPACE.lg, paddingRight: SPACE.md, paddingVertical: SPACE.sm },
  body: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  divider: { marginVertical: SPACE.xxs },
});
