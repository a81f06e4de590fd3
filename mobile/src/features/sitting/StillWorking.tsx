import { useNavigationState } from '@react-navigation/native';
import { isOverlong } from '@wagelight/core/editing/stillWorking';
import { speakDuration } from '@wagelight/core/time/format';
import { formatStamp } from '@wagelight/core/time/relative';
import { breakStart, workedSeconds, type Sitting } from '@wagelight/core/work/sitting';
import { readRunningSitting } from '@wagelight/record/work/readSitting';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { use, useEffect, type ReactElement, type ReactNode } from 'react';
import { useRecordQuery } from '../../data/useRecordQuery';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { dismissToast, showToast, type Toast } from '../../store/toasts';
import { IsOnViewContext, useLiveWords } from '../../store/useLive';
import { useAnnouncement } from '../../ui/announce';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { useCorrect } from './useCorrect';
import { useStillWorking } from './useStillWorking';

/** Their figures count the running clock, but they have no room for the question. */
const TABS_WITH_FIGURES = ['Timesheet', 'Month'];

/** Speaks the question where its card is, and points to it from the tabs that it would mislead. */
function useCallAttention(title: string): void {
  const navigation = useAppNavigation();
  const isOnView = use(IsOnViewContext);
  const tab = useNavigationState(({ routes, index }) => routes[index]?.name ?? '');

  useAnnouncement(isOnView ? title : undefined);

  useEffect(() => {
    if (!TABS_WITH_FIGURES.includes(tab)) return;
    const toast: Toast = {
      tone: 'warning',
      message: 'Your clock is still on. Did you forget to stop it?',
      action: { label: 'Check', onPress: () => navigation.navigate('Tabs', { screen: 'Timer' }) },
    };
    showToast(toast);
    return () => dismissToast(toast);
  }, [tab, navigation]);
}

function Question({ sitting, onYes }: { sitting: Sitting; onYes: () => unknown }): ReactElement {
  const navigation = useAppNavigation();
  const correct = useCorrect();
  const { tint, solid } = useColors().warning;
  const { pausedAt, message } = useLiveWords(at => {
    const pausedAt = isOverlong(sitting, at.now) ? null : breakStart(sitting);
    const since = formatStamp(pausedAt ?? sitting.start, sitting.zone, at);
    return {
      pausedAt,
      message:
        pausedAt === null
          ? `Your clock has counted ${speakDuration(workedSeconds(sitting, at.now))} since ${since}. If you forgot to stop it, your pay shows too high.`
          : `Your break began at ${since}. If you finished then, the sitting will end there.`,
    };
  });
  const title = pausedAt === null ? 'Still working?' : 'Still on a break?';
  useCallAttention(title);

  return (
    <Card style={{ backgroundColor: tint, borderColor: solid }}>
      <Row>
        <Icon icon={AlarmClock} ink="warning" />
        <Text variant="heading" ink="warning" role="heading">
          {title}
        </Text>
      </Row>
      <Text>{message}</Text>
      <Row wrap>
        <Button label="Yes, I am" fill="outline" grow onPress={onYes} />
        <Button
          label="No, I finished"
          tone="warning"
          grow
          onPress={() =>
            pausedAt === null
              ? navigation.navigate('StopAt', { sitting })
              : correct({ kind: 'stop', chosen: { end: pausedAt } })
          }
        />
      </Row>
    </Card>
  );
}

/** Asks about a clock that may have been forgotten. It never stops or trims one by itself. */
export function StillWorking(): ReactNode {
  const sitting = useRecordQuery(readRunningSitting).data;
  const { isDue, sayYes } = useStillWorking(sitting);
  return sitting && isDue && <Question sitting={sitting} onYes={sayYes} />;
}
