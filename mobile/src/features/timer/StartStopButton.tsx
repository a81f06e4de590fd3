import { isClockSetBack } from '@wagelight/core/work/clock';
import { startClock } from '@wagelight/record/work/clock';
import type { Clock } from '@wagelight/record/work/readClock';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { useRun } from '../../data/useRun';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useServices } from '../../services/context';
import { confirm } from '../../store/questions';
import { chooseClient } from '../../store/timerChoice';
import { Button } from '../../ui/Button';
import { useStop } from './useStop';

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
  const stop = useStop();

  const start = async (): Promise<void> => {
    const stopOther =
      busyWith !== null &&
      (await confirm({
        title: `Stop ${busyWith.name} first?`,
        message: `Only one clock runs at a time. That one will stop, and ${client.name} will start, at the same moment.`,
        label: 'Stop and start',
      }));
    if (busyWith && !stopOther) return;
    await run(startClock, { clientId: client.id, taskName, stopOther });
    chooseClient(null);
  };

  const press = async (): Promise<void> => {
    if (!running) await start();
    else if (isClockSetBack(running.sitting, device.now()))
      navigation.navigate('StopAt', { sitting: running.sitting });
    else await stop(null);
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
