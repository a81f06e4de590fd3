import { ALL_TIME, type Weekday } from '@wagelight/core/time/calendar';
import { weekdayName } from '@wagelight/core/time/format';
import {
  INCREMENTS,
  isSameTerms,
  latestTerms,
  payTermsSchema,
  typedTerms,
  type TypedTerms,
} from '@wagelight/core/work/payTerms';
import { setPayTerms } from '@wagelight/record/work/payRules';
import { useMemo, type ReactElement } from 'react';
import { useRun } from '../../data/useRun';
import type { ScreenProps } from '../../navigation/routes';
import { useToday } from '../../store/liveClock';
import { RowCard } from '../../ui/Card';
import { FormBox, FormNumber } from '../../ui/form/fields';
import { FormChoice } from '../../ui/form/FormChoice';
import { FormFooter } from '../../ui/form/FormSheet';
import { useSaveForm } from '../../ui/form/useSaveForm';
import { DayBox } from '../../ui/form/WhenBoxes';
import { SwitchRow } from '../../ui/ListRow';
import { Page } from '../../ui/Page';
import type { Option } from '../../ui/Segments';
import { MonthChanges } from '../clients/MonthChanges';

const KINDS: Option<TypedTerms['kind']>[] = [
  { value: 'employee', label: 'Employer' },
  { value: 'self-employed', label: 'Customer' },
  { value: null, label: 'Not said' },
];
const WEEKDAYS = ([1, 2, 3, 4, 5, 6, 7] satisfies Weekday[]).map(value => ({
  value,
  label: weekdayName(value).slice(0, 3),
  spoken: weekdayName(value),
}));
const STEPS: Option<number | null>[] = [
  { value: null, label: 'Off' },
  ...INCREMENTS.map(value => ({ value, label: `${value} min`, spoken: `${value} minutes` })),
];
const STARTS: Option<TypedTerms['applies']>[] = [
  { value: 'always', label: 'All work' },
  { value: 'from-date', label: 'From a date' },
];

export function PayRulesScreen({ route }: ScreenProps<'PayRules'>): ReactElement {
  const { client, withOvertime } = route.params;
  const run = useRun();
  const schema = useMemo(() => payTermsSchema(client), [client]);
  const form = useSaveForm({
    schema,
    initial: {
      ...typedTerms(client, useToday()),
      ...(withOvertime && { kind: 'employee', hasOvertime: true }),
    },
    save: proposed => run(setPayTerms, proposed),
  });
  const typed = form.watch();
  const proposed = schema.safeParse(typed).data ?? client;
  const hasNewRule = proposed.payRules !== client.payRules;
  const [applies, from] = isSameTerms(latestTerms(proposed), latestTerms(client))
    ? (['presentApplies', 'presentFrom'] as const)
    : (['applies', 'from'] as const);

  return (
    <Page title="Pay rules" showsMoney footer={<FormFooter form={form} />}>
      <FormChoice
        form={form}
        name="kind"
        options={KINDS}
        label={`${client.name} is my`}
        hint="An employer has you on its payroll, and may pay overtime. A customer is someone you bill, perhaps in steps such as 6 minutes."
      />
      <FormChoice
        form={form}
        name="weekStartsOn"
        options={WEEKDAYS}
        label="First day of the week"
      />

      {typed.kind === 'employee' && (
        <RowCard>
          <SwitchRow
            title="Overtime"
            hint="A higher rate after so many hours"
            isOn={typed.hasOvertime}
            onChange={isOn => form.setValue('hasOvertime', isOn, { shouldDirty: true })}
          />
        </RowCard>
      )}
      {typed.kind === 'employee' && typed.hasOvertime && (
        <>
          <FormNumber
            form={form}
            name="weeklyHours"
            next="dailyHours"
            label="Hours a week before overtime"
          />
          <FormNumber
            form={form}
            name="dailyHours"
            next="multiplier"
            label="Hours a day before overtime"
            placeholder="No daily limit"
          />
          <FormNumber
            form={form}
            name="multiplier"
            label="Times the usual rate"
            hint="1.5 is time and a half."
          />
        </>
      )}
      {typed.kind === 'self-employed' && (
        <FormChoice
          form={form}
          name="incrementMinutes"
          options={STEPS}
          label="Billing increment"
          hint="When you stop the clock, each task’s time is rounded up to this. Your real times are kept too."
        />
      )}

      {proposed.payRules.length > 0 && (
        <FormChoice
          key={applies}
          form={form}
          name={applies}
          options={STARTS}
          label="Apply this to"
        />
      )}
      {proposed.payRules.length > 0 && typed[applies] === 'from-date' && (
        <FormBox key={from} form={form} name={from} box={DayBox} label="First day" />
      )}
      {(hasNewRule || proposed.weekStartsOn !== client.weekStartsOn) && (
        <MonthChanges proposed={proposed} from={ALL_TIME.from} />
      )}
    </Page>
  );
}
