import { modelField } from '@wagelight/coach/account';
import { PROVIDERS } from '@wagelight/coach/providers';
import { chooseModel } from '@wagelight/record/coach/setup';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useRun } from '../../../data/useRun';
import type { ScreenProps } from '../../../navigation/routes';
import { FormText } from '../../../ui/form/fields';
import { FormSheet } from '../../../ui/form/FormSheet';
import { useSaveForm } from '../../../ui/form/useSaveForm';

const schema = z.object({ model: modelField });

export function ModelSheet({ route: { params } }: ScreenProps<'CoachModel'>): ReactElement {
  const { name, defaultModel } = PROVIDERS[params.provider];
  const run = useRun();
  const form = useSaveForm({
    schema,
    initial: { model: params.model },
    save: ({ model }) => run(chooseModel, model),
  });
  return (
    <FormSheet title="Model" form={form}>
      <FormText
        form={form}
        name="model"
        label="Model name"
        hint={`The usual one is ${defaultModel}. Change it if ${name} retires it. Larger models cost more.`}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormSheet>
  );
}
