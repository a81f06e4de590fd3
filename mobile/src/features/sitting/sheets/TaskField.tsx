import type { Id } from '@wagelight/core/id';
import { readTasks } from '@wagelight/record/work/tasks';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useRecordQuery } from '../../../data/useRecordQuery';
import { Chip } from '../../../ui/Chip';
import { Field } from '../../../ui/form/Field';
import { TextBox } from '../../../ui/form/TextBox';
import { Row } from '../../../ui/layout';
import type { TimesForm } from './useTimesForm';

/** Puts one of the client's tasks, or a new name, in the form's text. */
export function TaskField({
  form,
  clientId,
  label = 'Task',
}: Pick<TimesForm, 'form'> & { clientId: Id; label?: string }): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'text' });
  const [isNew, setIsNew] = useState(false);
  const tasks = useRecordQuery(readTasks, clientId).data ?? [];
  const names = new Set(tasks.filter(task => !task.archived).map(task => task.name));
  if (!isNew && field.value !== '') names.add(field.value);
  const error = fieldState.error?.message;

  const choose = (name: string | null): void => {
    setIsNew(name === null);
    if (name !== null || !isNew) field.onChange(name ?? '');
  };

  return (
    <>
      <Field label={label} error={error === undefined || isNew ? undefined : 'Choose a task.'}>
        <Row wrap role="radiogroup" aria-label={label}>
          {[...names].map(name => (
            <Chip
              key={name}
              label={name}
              chosen={!isNew && name === field.value}
              onPress={() => choose(name)}
            />
          ))}
          <Chip label="New task" icon={Plus} chosen={isNew} onPress={() => choose(null)} />
        </Row>
      </Field>
      {isNew && (
        <TextBox
          label="Task name"
          autoFocus
          returnKeyType="done"
          error={error}
          value={field.value}
          onChangeText={field.onChange}
        />
      )}
    </>
  );
}
