import { isOverlong } from '@wagelight/core/editing/stillWorking';
import { speakDuration } from '@wagelight/core/time/format';
import { isClockSetBack } from '@wagelight/core/work/clock';
import { workedSeconds, type Sitting } from '@wagelight/core/work/sitting';
import { startClock } from '@wagelight/record/work/clock';
import type { Clock } from '@wagelight/record/work/readClock';
import { readRunningSitting } from '@wagelight/record/work/readSitting';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { useRecordQuery } from '../../data/useRecordQuery';
import { useRun } from '../../data/useRun';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useServices } from '../../services/context';
import { ask, confirm } from '../../store/questions';
import { chooseClient } from '../../store/timerChoice';
import { Button } from '../../ui/Button';
import { useCorrect } from '../sitting/useCorrect';
import { useStillWorking } from '../sitting/useStillWorking';

type StopTime = 'now' | 'chosen';

/** A forgotten clock must not go on the record through a tap made out of habit. */
function askWhenStopped(seconds: number): Promise<StopTime | null> {
  return ask<StopTime>({
    title: 'Did you work until now?',
    message: `Stopping now saves ${speakDuration(seconds)} of work.`,
    choices: [
      { answer: 'chosen', label: 'No, choose a time' },
      { answer: 'now', label: 'Yes, stop now' },
    ],
  });
}

/** One button for both, so that its guard against a double tap covers the change. */
export function StartStopButton({
  clock: { client, taskName, running, busyWith },
  large,
}: {
  clock: Clock;
  large?: boolean;
}): ReactElement {
  const navigation = useAppNavigation();
  const { device } = useServices();
  const run = useRun();
  const correct = useCorrect();
  const anyRunning = useRecordQuery(readRunningSitting).data;
  const sitting = running?.sitting ?? anyRunning;
  const { isDue } = useStillWorking(sitting);

  /** False if the user backs out, or has been sent to give the real times. */
  const mayStopNow = async (toStop: Sitting): Promise<boolean> => {
    const now = device.now();
    let when: StopTime | null = isClockSetBack(toStop, now) ? 'chosen' : 'now';
    if (when === 'now' && isDue && isOverlong(toStop, now))
      when = await askWhenStopped(workedSeconds(toStop, now));
    if (when === 'chosen') navigation.navigate('StopAt', { sitting: toStop });
    return when === 'now';
  };

  const start = async (): Promise<void> => {
    const work = { clientId: client.id, taskName };
    if (busyWith) {
      const isAgreed = await confirm({
        title: `Stop ${busyWith.name} first?`,
        message: `Only one clock runs at a time. That one will stop, and ${client.name} will start, at the same moment.`,
        label: 'Stop and start',
      });
      if (!isAgreed || (sitting && !(await mayStopNow(sitting)))) return;
      await correct({ kind: 'stopAndStart', ...work });
    } else await run(startClock, work);
    chooseClient(null);
  };

  const press = async (): Promise<void> => {
    if (!running) await start();
    else if (await mayStopNow(running.sitting)) await correct({ kind: 'stop', chosen: null });
  };

  return (
    <Button
      label={running ? 'Stop' : 'Start'}
      icon={running ? Square : Play}
      tone={running ? 'neutral' : 'primary'}
      large={large}
      onPress={press}
    />
  );
}
