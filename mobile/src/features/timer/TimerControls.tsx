import { newId } from '@wagelight/core/id';
import { toInstant } from '@wagelight/core/time/instant';
import { breakStart, type Sitting } from '@wagelight/core/work/sitting';
import { setOnBreak } from '@wagelight/record/work/clock';
import type { Clock } from '@wagelight/record/work/readClock';
import Coffee from 'lucide-react-native/icons/coffee';
import PenLine from 'lucide-react-native/icons/pen-line';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useRun } from '../../data/useRun';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useServices } from '../../services/context';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { StartStopButton } from './StartStopButton';

function SittingControls({ sitting }: { sitting: Sitting }): ReactElement {
  const navigation = useAppNavigation();
  const { device } = useServices();
  const run = useRun();
  const isOnBreak = breakStart(sitting) !== null;

  const addNote = (): void => {
    const note = {
      id: newId(),
      sittingId: sitting.id,
      start: toInstant(device.now()),
      text: '',
      isPrivate: false,
    };
    navigation.navigate('Note', { note, zone: sitting.zone });
  };

  return (
    <Row wrap>
      <Button label="Add note" icon={PenLine} fill="outline" grow onPress={addNote} />
      <Button
        label={isOnBreak ? 'Resume' : 'Break'}
        icon={isOnBreak ? Play : Coffee}
        fill={isOnBreak ? 'solid' : 'outline'}
        grow
        onPress={() => run(setOnBreak, !isOnBreak)}
      />
    </Row>
  );
}

export function TimerControls({ clock }: { clock: Clock }): ReactElement {
  return (
    <>
      {clock.running && <SittingControls sitting={clock.running.sitting} />}
      <StartStopButton clock={clock} large />
    </>
  );
}
