import { planNewTime } from '@wagelight/core/editing/newTime';
import type { Id } from '@wagelight/core/id';
import { taskNameField } from '@wagelight/core/work/client';
import {
  readNewTimeChoices,
  type LikelyTask,
  type NewTimeChoices,
} from '@wagelight/record/editing/readNewTimeChoices';
import { useState, type ReactElement } from 'react';
import { useRecordQuery } from '../../../data/useRecordQuery';
import type { ScreenProps } from '../../../navigation/routes';
import { Chip } from '../../../ui/Chip';
import { Field } from '../../../ui/form/Field';
import { FormSheet } from '../../../ui/form/FormSheet';
import { Row } from '../../../ui/layout';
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
  const editor = useTimesForm({
    plan: at => planNewTime(work, at),
    text: {
      initial: choices.find(choice => choice.clientId === props.clientId)?.taskName ?? '',
      field: taskNameField,
    },
    propose: (times, taskName) => ({ kind: 'add', clientId, taskName, ...times }),
  });

  const choose = (choice: LikelyTask): void => {
    if (choice.clientId === clientId) return;
    setClientId(choice.clientId);
    editor.form.setValue('text', choice.taskName, { shouldValidate: true });
  };

  return (
    <FormSheet title={TITLE} form={editor.form} showsMoney>
      {choices.length > 1 && (
        <Field label="Client">
          <Row wrap role="radiogroup" aria-label="Client">
            {choices.map(choice => (
              <Chip
                key={choice.clientId}
                label={choice.clientName}
                chosen={choice.clientId === clientId}
                onPress={() => choose(choice)}
              />
            ))}
          </Row>
        </Field>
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
