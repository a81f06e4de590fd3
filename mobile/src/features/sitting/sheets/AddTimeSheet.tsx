import { planNewTime } from '@wagelight/core/editing/newTime';
import type { Id } from '@wagelight/core/id';
import { taskNameField } from '@wagelight/core/work/client';
import {
  readNewTimeChoices,
  type NewTimeChoices,
} from '@wagelight/record/editing/readNewTimeChoices';
import { useState, type ReactElement } from 'react';
import { useRecordQuery } from '../../../data/useRecordQuery';
import type { ScreenProps } from '../../../navigation/routes';
import { ChipChoices } from '../../../ui/form/ChipChoices';
import { FormSheet } from '../../../ui/form/FormSheet';
import { NotLoaded } from '../../../ui/Loaded';
import { Sheet } from '../../../ui/Sheet';
import { Outcome } from './Outcome';
import { TaskField } from './TaskField';
import { StartAndEnd } from './TimeField';
import { useTimesForm } from './useTimesForm';

const TITLE = 'Add time';

function AddTimeForm(props: NewTimeChoices & { clientId: Id }): ReactElement {
  const { work, choices } = props;
  const [clientId, setClientId] = useState(props.clientId);
  const likelyTask = (id: Id): string =>
    choices.find(choice => choice.clientId === id)?.taskName ?? '';
  const editor = useTimesForm({
    plan: at => planNewTime(work, at),
    text: {
      initial: likelyTask(props.clientId),
      field: taskNameField,
    },
    propose: (times, taskName) => ({ kind: 'add', clientId, taskName, ...times }),
  });

  const choose = (id: Id): void => {
    if (id === clientId) return;
    setClientId(id);
    editor.form.setValue('text', likelyTask(id), { shouldValidate: true });
  };

  return (
    <FormSheet title={TITLE} form={editor.form} showsMoney>
      {choices.length > 1 && (
        <ChipChoices
          label="Client"
          options={choices.map(choice => ({ value: choice.clientId, label: choice.clientName }))}
          value={clientId}
          onChange={choose}
        />
      )}
      <TaskField key={clientId} form={editor.form} clientId={clientId} />
      <StartAndEnd {...editor} />
      <Outcome {...editor} />
    </FormSheet>
  );
}

export function AddTimeSheet({ route }: ScreenProps<'AddTime'>): ReactElement {
  const { clientId, day } = route.params;
  const query = useRecordQuery(readNewTimeChoices, clientId, day);
  return query.data ? (
    <AddTimeForm clientId={clientId} {...query.data} />
  ) : (
    <Sheet title={TITLE}>
      <NotLoaded query={query} />
    </Sheet>
  );
}
