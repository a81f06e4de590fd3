import { formatAmount, formatPlainAmount } from '@wagelight/core/money/format';
import { formatDate } from '@wagelight/core/time/format';
import { rateOn } from '@wagelight/core/work/client';
import { clientEditSchema, rateChange, type ClientEdit } from '@wagelight/core/work/clientEdit';
import { editClient } from '@wagelight/record/work/editClient';
import type { ReactElement } from 'react';
import { useRun } from '../../data/useRun';
import type { ScreenProps } from '../../navigation/routes';
import { useToday } from '../../store/liveClock';
import { FormBox, FormNumber, FormText } from '../../ui/form/fields';
import { FormChoice } from '../../ui/form/FormChoice';
import { FormSheet } from '../../ui/form/FormSheet';
import { useSaveForm } from '../../ui/form/useSaveForm';
import { DayBox } from '../../ui/form/WhenBoxes';
import { Notice } from '../../ui/Notice';
import type { Option } from '../../ui/Segments';
import { MonthChanges } from './MonthChanges';

const STARTS: Option<ClientEdit['applies']>[] = [
  { value: 'today', label: 'Today' },
  { value: 'date', label: 'Another date' },
  { value: 'mistake', label: 'All along' },
];

export function EditClientSheet({ route }: ScreenProps<'EditClient'>): ReactElement {
  const { client } = route.params;
  const run = useRun();
  const today = useToday();
  const present = rateOn(client, today);
  const form = useSaveForm({
    schema: clientEditSchema,
    initial: {
      name: client.name,
      hourly: formatPlainAmount(present),
      applies: 'today',
      from: today,
    },
    save: edit => run(editClient, { id: client.id, ...edit }),
  });
  const edit = form.watch();
  const change = rateChange(client, edit, today);

  return (
    <FormSheet title="Edit client" form={form} showsMoney>
      <FormText form={form} name="name" next="hourly" label="Client name" autoCapitalize="words" />
      <FormNumber form={form} name="hourly" label="Hourly rate" />
      {change && (
        <>
          <FormChoice
            form={form}
            name="applies"
            options={STARTS}
            label="New rate from when?"
            hint={
              edit.applies === 'mistake'
                ? `Corrects a mistake: it replaces ${formatAmount(present)} for as long as that has applied.`
                : undefined
            }
          />
          {edit.applies === 'date' && (
            <FormBox form={form} name="from" box={DayBox} label="First day at the new rate" />
          )}
          {change.replaced.map(({ from, hourly }) => (
            <Notice
              key={from}
              tone="warning"
              message={`This replaces the rate of ${formatAmount(hourly)} from ${formatDate(from)}. To keep both, use Rate history.`}
            />
          ))}
          <MonthChanges proposed={{ ...client, rates: change.rates }} from={change.from} />
        </>
      )}
    </FormSheet>
  );
}
