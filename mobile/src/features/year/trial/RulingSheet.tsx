import { formatMonth } from '@wagelight/core/time/format';
import { rulingSchema } from '@wagelight/core/trial/ruling';
import { addRuling, setRuling } from '@wagelight/record/trial/writeTrial';
import type { ReactElement } from 'react';
import { useRun } from '../../../data/useRun';
import type { ScreenProps } from '../../../navigation/routes';
import { FormBox, FormText } from '../../../ui/form/fields';
import { FormChoice } from '../../../ui/form/FormChoice';
import { FormSheet } from '../../../ui/form/FormSheet';
import { MonthBox } from '../../../ui/form/MonthBox';
import { useSaveForm } from '../../../ui/form/useSaveForm';

const ANSWERS = [
  { value: true, label: 'Count it' },
  { value: false, label: 'Leave it out' },
];

export function RulingSheet({ route }: ScreenProps<'TrialRuling'>): ReactElement {
  const { ruling, isAdding = false } = route.params;
  const run = useRun();
  const form = useSaveForm({
    schema: rulingSchema,
    initial: ruling,
    save: input => run(isAdding ? addRuling : setRuling, input),
  });
  return (
    <FormSheet title={isAdding ? 'Add a month' : formatMonth(ruling.month)} form={form}>
      {isAdding && <FormBox form={form} name="month" box={MonthBox} label="Month" />}
      <FormChoice
        form={form}
        name="counts"
        label="Is it one of your nine?"
        hint="Your answer takes the place of Wagelight’s estimate."
        options={ANSWERS}
      />
      <FormText
        form={form}
        name="note"
        label="Note"
        hint="Optional, such as the date of Social Security’s letter."
      />
    </FormSheet>
  );
}
