import { clientSchema } from '@wagelight/core/work/client';
import { addClientAndStart } from '@wagelight/record/work/addClientAndStart';
import { addClient } from '@wagelight/record/work/clients';
import type { ReactElement } from 'react';
import { useRun } from '../../data/useRun';
import type { ScreenProps } from '../../navigation/routes';
import { chooseClient } from '../../store/timerChoice';
import { FormNumber, FormText } from '../../ui/form/fields';
import { FormSheet } from '../../ui/form/FormSheet';
import { useSaveForm } from '../../ui/form/useSaveForm';

export function NewClientSheet({ route }: ScreenProps<'NewClient'>): ReactElement {
  const { then } = route.params;
  const run = useRun();
  const form = useSaveForm({
    schema: clientSchema,
    initial: { name: '', hourly: '' },
    async save(client) {
      const id = await run(then === 'start' ? addClientAndStart : addClient, client);
      if (then) chooseClient(id);
    },
  });

  return (
    <FormSheet
      title="New client"
      showsMoney
      form={form}
      saveLabel={then === 'start' ? 'Save and start' : 'Save'}
    >
      <FormText
        form={form}
        name="name"
        next="hourly"
        label="Client name"
        placeholder="Who pays you"
        autoCapitalize="words"
        autoFocus
      />
      <FormNumber
        form={form}
        name="hourly"
        label="Hourly rate"
        placeholder="$0.00"
        hint="Before tax and other deductions."
      />
    </FormSheet>
  );
}
