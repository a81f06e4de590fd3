import { entryForm } from '@wagelight/core/fasting/journal';
import { formatPastStamp } from '@wagelight/core/fasting/words';
import { deleteEntry, editEntry } from '@wagelight/record/fasting/journal';
import type { ReactElement } from 'react';
import { useRun } from '../../../data/useRun';
import type { ScreenProps } from '../../../navigation/routes';
import { useLiveWords } from '../../../store/useLive';
import { FormBox, FormText } from '../../../ui/form/fields';
import { useSaveForm } from '../../../ui/form/useSaveForm';
import { DeleteButton } from '../DeleteButton';
import { FastFormSheet } from '../FastFormSheet';
import { MoodBox } from './MoodBox';

export function EditEntrySheet({ route }: ScreenProps<'EditEntry'>): ReactElement {
  const { id, text, mood, createdAt, zone } = route.params.entry;
  const run = useRun();
  const written = useLiveWords(at => formatPastStamp(createdAt, zone, at));
  const form = useSaveForm({
    schema: entryForm,
    initial: { text, mood },
    save: writing => run(editEntry, { id, ...writing }),
  });

  return (
    <FastFormSheet title={`Entry from ${written}`} form={form} saveLabel="Save entry">
      <FormText form={form} name="text" label="Entry text" multiline numberOfLines={5} />
      <FormBox form={form} name="mood" box={MoodBox} label="Mood" />
      <DeleteButton
        noun="entry"
        message="It will be removed from your journal."
        onDelete={() => run(deleteEntry, id).then(form.leave)}
      />
    </FastFormSheet>
  );
}
