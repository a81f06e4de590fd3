import type { Writing } from '@wagelight/core/fasting/journal';
import { addEntry, saveDraft } from '@wagelight/record/fasting/journal';
import { readDraft } from '@wagelight/record/fasting/readJournal';
import { useState, type ReactElement } from 'react';
import { useAutosave } from '../../../data/useAutosave';
import { useRecordQuery } from '../../../data/useRecordQuery';
import { useRun } from '../../../data/useRun';
import { useClose } from '../../../navigation/useAppNavigation';
import { Button } from '../../../ui/Button';
import { TextBox } from '../../../ui/form/TextBox';
import { useDiscardGuard } from '../../../ui/form/useDiscardGuard';
import { NotLoaded } from '../../../ui/Loaded';
import { Sheet } from '../../../ui/Sheet';
import { MoodBox } from './MoodBox';

export function NewEntrySheet(): ReactElement {
  const close = useClose();
  const run = useRun();
  const draft = useRecordQuery(readDraft);
  const [typed, setTyped] = useState<Writing>();
  const writing = typed ?? draft.data;
  const { save, problem } = useAutosave((latest: Writing) => run(saveDraft, latest));
  const liftGuard = useDiscardGuard(problem !== undefined);

  const change = (changed: Writing): Promise<boolean> => {
    setTyped(changed);
    return save(changed);
  };

  const add = async (entry: Writing): Promise<void> => {
    // A draft still being written would come back after the entry had cleared it.
    await change(entry);
    await run(addEntry, entry);
    liftGuard();
    close();
  };

  return (
    <Sheet
      title="Journal entry"
      footer={
        writing && (
          <Button
            label="Save entry"
            tone="info"
            disabled={writing.text.trim() === ''}
            onPress={() => add(writing)}
          />
        )
      }
    >
      {writing ? (
        <>
          <TextBox
            label="Entry text"
            placeholder="How is it going?"
            hint="Kept as a draft until you save it."
            error={problem}
            multiline
            numberOfLines={5}
            autoFocus
            value={writing.text}
            onChangeText={text => void change({ ...writing, text })}
          />
          <MoodBox
            label="Mood"
            value={writing.mood}
            onChange={mood => void change({ ...writing, mood })}
          />
        </>
      ) : (
        <NotLoaded query={draft} />
      )}
    </Sheet>
  );
}
