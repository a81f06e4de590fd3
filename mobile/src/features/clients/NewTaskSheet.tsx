import { taskNameField } from '@wagelight/core/work/client';
import { switchTask } from '@wagelight/record/work/clock';
import { addTask } from '@wagelight/record/work/tasks';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useRun } from '../../data/useRun';
import type { ScreenProps } from '../../navigation/routes';
import { chooseTask } from '../../store/timerChoice';
import { FormText } from '../../ui/form/fields';
import { FormSheet } from '../../ui/form/FormSheet';
import { useSaveForm } from '../../ui/form/useSaveForm';

const schema = z.object({ name: taskNameField });

export function NewTaskSheet({ route }: ScreenProps<'NewTask'>): ReactElement {
  const { clientId, forClock } = route.params;
  const run = useRun();
  const form = useSaveForm({
    schema,
    initial: { name: '' },
    async save({ name }) {
      await (forClock === 'running' ? run(switchTask, name) : run(addTask, { clientId, name }));
      if (forClock === 'ready') chooseTask(clientId, name);
    },
  });

  return (
    <FormSheet
      title="New task"
      form={form}
      saveLabel={forClock === 'running' ? 'Save and switch' : 'Save'}
    >
      <FormText
        form={form}
        name="name"
        label="Task name"
        placeholder="Such as Drafting or Calls"
        autoFocus
      />
    </FormSheet>
  );
}
