import { formatPlainAmount } from '@wagelight/core/money/format';
import { ALL_TIME } from '@wagelight/core/time/calendar';
import { rateHistorySchema } from '@wagelight/core/work/clientEdit';
import { setRateHistory } from '@wagelight/record/work/rateHistory';
import { useMemo, useState, type ReactElement } from 'react';
import { useRun } from '../../data/useRun';
import type { ScreenProps } from '../../navigation/routes';
import { useToday } from '../../store/liveClock';
import { RowCard } from '../../ui/Card';
import { FormBox, FormNumber } from '../../ui/form/fields';
import { FormSheet } from '../../ui/form/FormSheet';
import { useSaveForm } from '../../ui/form/useSaveForm';
import { DayBox } from '../../ui/form/WhenBoxes';
import { SwitchRow } from '../../ui/ListRow';
import { MonthChanges } from '../clients/MonthChanges';

export function RateSheet({ route }: ScreenProps<'Rate'>): ReactElement {
  const { client, rate } = route.params;
  const run = useRun();
  const today = useToday();
  const [isRemoving, setIsRemoving] = useState(false);
  const isFirst = rate?.from === client.rates[0]?.from;
  const without = client.rates.filter(({ from }) => from !== rate?.from);

  const schema = useMemo(() => rateHistorySchema(client, rate), [client, rate]);
  const form = useSaveForm({
    schema,
    initial: rate
      ? { from: rate.from, hourly: formatPlainAmount(rate.hourly) }
      : { from: today, hourly: '' },
    save: edited => run(setRateHistory, { id: client.id, rates: isRemoving ? without : edited }),
  });
  const rates = isRemoving ? without : schema.safeParse(form.watch()).data;

  const toggleRemoving = (isOn: boolean): void => {
    form.reset();
    setIsRemoving(isOn);
  };

  return (
    <FormSheet
      title={rate ? 'Change this rate' : 'Add a rate'}
      form={form}
      saveLabel={isRemoving ? 'Remove rate' : 'Save'}
      showsMoney
    >
      {!isRemoving && <FormNumber form={form} name="hourly" label="Hourly rate" />}
      {!isRemoving && !isFirst && (
        <FormBox form={form} name="from" box={DayBox} label="First day at this rate" />
      )}
      {rate && !isFirst && (
        <RowCard>
          <SwitchRow
            title="Remove this rate"
            hint="The one before it carries on"
            isOn={isRemoving}
            onChange={toggleRemoving}
          />
        </RowCard>
      )}
      {rates && <MonthChanges proposed={{ ...client, rates }} from={ALL_TIME.from} />}
    </FormSheet>
  );
}
