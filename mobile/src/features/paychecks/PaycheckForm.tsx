import type { Id } from '@wagelight/core/id';
import { payPeriodSchema, type Paycheck } from '@wagelight/core/paychecks/paycheck';
import { deletePaycheck } from '@wagelight/record/paychecks/paychecks';
import type { Payer } from '@wagelight/record/paychecks/readPayers';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useRun } from '../../data/useRun';
import { useToday } from '../../store/liveClock';
import { confirm } from '../../store/questions';
import { ChipChoices } from '../../ui/form/ChipChoices';
import { FormBox, FormNumber } from '../../ui/form/fields';
import { FormFooter } from '../../ui/form/FormSheet';
import { DayBox } from '../../ui/form/WhenBoxes';
import { IconButton } from '../../ui/IconButton';
import { Page } from '../../ui/Page';
import { ClockComparison } from './ClockComparison';
import { Pair } from './Pair';
import { usePaycheckForm } from './usePaycheckForm';

const DATES = ['payDate', 'periodStart', 'periodEnd'] as const;

interface PaycheckFormProps {
  title: string;
  paycheck: Paycheck | undefined;
  payers: readonly Payer[];
}

export function PaycheckForm({ title, paycheck, payers }: PaycheckFormProps): ReactElement {
  const run = useRun();
  const today = useToday();
  const { id, form } = usePaycheckForm(paycheck, payers);
  const client = useController({ control: form.control, name: 'clientId' });
  const entry = form.watch();
  const { dirtyFields } = form.formState;
  const { data: period } = payPeriodSchema.safeParse(entry);

  const choosePayer = (clientId: Id): void => {
    client.field.onChange(clientId);
    const next = payers.find(payer => payer.id === clientId)?.next;
    if (paycheck || !next || DATES.some(name => dirtyFields[name])) return;
    for (const name of DATES) form.resetField(name, { defaultValue: next[name] });
  };

  const remove = async (): Promise<void> => {
    const isSure = await confirm({
      title: 'Delete this paycheck?',
      message: 'Your timesheet, and any report that you logged, stay as they are.',
      label: 'Delete',
      destructive: true,
    });
    if (!isSure) return;
    await run(deletePaycheck, id);
    form.leave();
  };

  return (
    <Page
      title={title}
      action={
        paycheck && (
          <IconButton icon={Trash} label="Delete paycheck" ink="danger" outlined onPress={remove} />
        )
      }
      footer={<FormFooter form={form} />}
      showsMoney
    >
      <ChipChoices
        label="Who paid you"
        options={payers.map(payer => ({
          value: payer.id,
          label: payer.archived ? `${payer.name} (archived)` : payer.name,
        }))}
        value={entry.clientId}
        onChange={choosePayer}
        error={client.fieldState.error?.message}
      />
      <Pair>
        <FormNumber
          form={form}
          name="gross"
          next="net"
          label="Gross pay"
          hint="Before deductions"
        />
        <FormNumber form={form} name="net" label="Net pay" hint="What you took home" />
      </Pair>
      <FormBox
        form={form}
        name="payDate"
        box={DayBox}
        label="Pay date"
        hint={
          entry.payDate > today
            ? 'That day has not come yet. Check it against your pay stub.'
            : undefined
        }
      />
      <Pair>
        <FormBox form={form} name="periodStart" box={DayBox} label="Period start" />
        <FormBox form={form} name="periodEnd" box={DayBox} label="Period end" />
      </Pair>
      {period && entry.clientId !== '' && (
        <ClockComparison
          id={id}
          clientId={entry.clientId}
          period={period}
          typedGross={entry.gross}
        />
      )}
    </Page>
  );
}
