import { newId } from '@wagelight/core/id';
import { toInstant } from '@wagelight/core/time/instant';
import { breakStart, type Sitting } from '@wagelight/core/work/sitting';
import type { Clock } from '@wagelight/record/work/readClock';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useServices } from '../../services/context';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { RecentUndo } from '../sitting/UndoButton';
import { BreakButton } from './BreakButton';
import { StartStopButton } from './StartStopButton';

function SittingControls({ sitting }: { sitting: Sitting }): ReactElement {
  const navigation = useAppNavigation();
  const { device } = useServices();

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
      <BreakButton isOnBreak={breakStart(sitting) !== null} grow />
    </Row>
  );
}

export function TimerControls({ clock }: { clock: Clock }): ReactElement {
  return (
    <>
      {clock.running ? <SittingControls sitting={clock.running.sitting} /> : <RecentUndo />}
      <StartStopButton clock={clock} large />
    </>
  );
}
