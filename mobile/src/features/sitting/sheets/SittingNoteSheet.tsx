import { planSpan } from '@wagelight/core/editing/plans';
import { noteTextField } from '@wagelight/core/work/sitting';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { ScreenProps } from '../../../navigation/routes';
import { FormText } from '../../../ui/form/fields';
import { FormSheet } from '../../../ui/form/FormSheet';
import { PrivateSwitch } from '../PrivateSwitch';
import { RemoveButton } from './RemoveButton';
import { StartAndEnd } from './TimeField';
import { useTimesForm } from './useTimesForm';

export function SittingNoteSheet({ route }: ScreenProps<'SittingNote'>): ReactElement {
  const { sitting, noteId } = route.params;
  const saved = sitting.notes.find(note => note.id === noteId);
  const editor = useTimesForm({
    plan: ({ now }) => planSpan(sitting, saved ?? { ...sitting, end: sitting.end ?? now }, now),
    text: { initial: saved?.text ?? '', field: noteTextField },
    isPrivate: saved?.isPrivate,
    propose: (times, text, isPrivate) => ({
      kind: 'note',
      sittingId: sitting.id,
      note: { id: noteId, text, isPrivate, ...times },
    }),
  });
  const { form } = editor;
  const { field } = useController({ control: form.control, name: 'isPrivate' });

  return (
    <FormSheet title={saved ? 'Edit note' : 'Add a note'} form={form}>
      <FormText
        form={form}
        name="text"
        label="Note text"
        multiline
        numberOfLines={3}
        autoFocus={!saved}
      />
      <PrivateSwitch isOn={field.value} onChange={field.onChange} />
      <StartAndEnd {...editor} />
      {saved && (
        <RemoveButton
          label="Delete note"
          removal={{ kind: 'removeNote', sittingId: sitting.id, noteId }}
          form={form}
        />
      )}
    </FormSheet>
  );
}
