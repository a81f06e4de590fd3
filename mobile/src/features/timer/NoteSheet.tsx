import { formatStamp } from '@wagelight/core/time/relative';
import { writeNote, type NoteInput } from '@wagelight/record/work/notes';
import { useState, type ReactElement } from 'react';
import { useAutosave } from '../../data/useAutosave';
import { useRun } from '../../data/useRun';
import type { ScreenProps } from '../../navigation/routes';
import { useClose } from '../../navigation/useAppNavigation';
import { showToast } from '../../store/toasts';
import { useLiveWords } from '../../store/useLive';
import { Button } from '../../ui/Button';
import { TextBox } from '../../ui/form/TextBox';
import { useDiscardGuard } from '../../ui/form/useDiscardGuard';
import { Row } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { PrivateSwitch } from '../sitting/PrivateSwitch';

export function NoteSheet({ route }: ScreenProps<'Note'>): ReactElement {
  const close = useClose();
  const run = useRun();
  const [note, setNote] = useState(route.params.note);
  const { save, problem } = useAutosave((latest: NoteInput) => run(writeNote, latest));
  const liftGuard = useDiscardGuard(problem !== undefined);
  const started = useLiveWords(at => formatStamp(note.start, route.params.zone, at));

  const change = (changed: Partial<NoteInput>): void => {
    setNote({ ...note, ...changed });
    void save({ ...note, ...changed });
  };

  const finish = async (stop: boolean): Promise<void> => {
    if (!(await save({ ...note, stop }))) return;
    liftGuard();
    close();
    if (stop && note.text.trim() !== '') showToast({ tone: 'success', message: 'Note saved.' });
  };

  return (
    <Sheet
      title={`Note from ${started}`}
      footer={
        <Row wrap>
          <Button label="Leave open" fill="outline" grow onPress={() => finish(false)} />
          <Button label="Stop note" grow onPress={() => finish(true)} />
        </Row>
      }
    >
      <TextBox
        label="Note text"
        placeholder="What are you working on?"
        hint="Saved as you type."
        error={problem}
        multiline
        numberOfLines={4}
        autoFocus
        value={note.text}
        onChangeText={text => change({ text })}
      />
      <PrivateSwitch isOn={note.isPrivate} onChange={isPrivate => change({ isPrivate })} />
    </Sheet>
  );
}
