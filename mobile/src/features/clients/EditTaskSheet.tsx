import { taskNameField } from '@wagelight/core/work/client';
import { archiveTask, deleteTask, isTaskInUse, renameTask } from '@wagelight/record/work/tasks';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useRecordQuery } from '../../data/useRecordQuery';
import { useRun } from '../../data/useRun';
import type { ScreenProps } from '../../navigation/routes';
import { confirm } from '../../store/questions';
import { Button } from '../../ui/Button';
import { FormText } from '../../ui/form/fields';
import { FormSheet } from '../../ui/form/FormSheet';
import { useSaveForm } from '../../ui/form/useSaveForm';
import { Row } from '../../ui/layout';

const schema = z.object({ name: taskNameField });

export function EditTaskSheet({ route }: ScreenProps<'EditTask'>): ReactElement {
  const { task } = route.params;
  const run = useRun();
  const { data: isInUse } = useRecordQuery(isTaskInUse, task.id);
  const form = useSaveForm({
    schema,
    initial: { name: task.name },
    save: ({ name }) => run(renameTask, { ...task, name }),
  });

  const toggleArchived = async (): Promise<void> => {
    await run(archiveTask, { id: task.id, archived: !task.archived });
    form.leave();
  };

  const remove = async (): Promise<void> => {
    if (
      !(await confirm({
        title: `Delete ${task.name}?`,
        message: 'No time is recorded on this task.',
        label: 'Delete',
        destructive: true,
      }))
    )
      return;
    await run(deleteTask, task.id);
    form.leave();
  };

  return (
    <FormSheet title="Edit task" form={form}>
      <FormText
        form={form}
        name="name"
        label="Task name"
        hint={
          isInUse
            ? 'A new name shows on past timesheets too. A task with recorded time can be archived, but not deleted.'
            : undefined
        }
      />
      <Row wrap>
        <Button
          label={task.archived ? 'Bring back task' : 'Archive task'}
          fill="outline"
          grow
          onPress={toggleArchived}
        />
        {isInUse === false && (
          <Button label="Delete task" fill="tinted" tone="danger" grow onPress={remove} />
        )}
      </Row>
    </FormSheet>
  );
}
