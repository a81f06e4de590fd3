import { optionalNameField } from '@wagelight/core/text';
import { setWorkerName } from '@wagelight/record/work/profile';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useRun } from '../../data/useRun';
import type { ScreenProps } from '../../navigation/routes';
import { FormText } from '../../ui/form/fields';
import { FormSheet } from '../../ui/form/FormSheet';
import { useSaveForm } from '../../ui/form/useSaveForm';

const schema = z.object({ name: optionalNameField() });

export function WorkerNameSheet({ route }: ScreenProps<'WorkerName'>): ReactElement {
  const run = useRun();
  const form = useSaveForm({
    schema,
    initial: route.params,
    save: ({ name }) => run(setWorkerName, name),
  });
  return (
    <FormSheet title="Your name" form={form}>
      <FormText
        form={form}
        name="name"
        label="Full name"
        hint="Printed on timesheets and wage reports. Leave it empty to print none."
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
      />
    </FormSheet>
  );
}
