import { lastDayOf } from '@wagelight/core/time/calendar';
import { formatRange } from '@wagelight/core/time/format';
import { periodRange, periodSchema, type Period } from '@wagelight/core/work/period';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { FormBox } from '../../ui/form/fields';
import { FormChoice } from '../../ui/form/FormChoice';
import { useSaveForm } from '../../ui/form/useSaveForm';
import { DayBox } from '../../ui/form/WhenBoxes';
import { Row } from '../../ui/layout';
import type { Option } from '../../ui/Segments';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { usePeriod, useTimesheetChoice } from './choice';

const UNITS: Option<Period['unit']>[] = [
  { value: 'week', label: 'Week' },
  { value: 'two weeks', label: 'Two weeks' },
  { value: 'month', label: 'Month' },
  { value: 'range', label: 'Any dates' },
];

const DAY_LABELS: Record<Period['unit'], string> = {
  week: 'Any day in the week',
  'two weeks': 'Any day in the first week',
  month: 'Any day in the month',
  range: 'First day',
};

export function PeriodSheet({ route }: ScreenProps<'TimesheetPeriod'>): ReactElement {
  const { range, weekStartsOn } = route.params;
  const { unit, day } = usePeriod();
  const form = useSaveForm({
    schema: periodSchema,
    initial: { unit, day, last: lastDayOf(range) },
    save: period => useTimesheetChoice.setState({ period }),
  });
  const typed = form.watch();
  const period = periodSchema.safeParse(typed).data;

  const showThisWeek = (): void => {
    useTimesheetChoice.setState({ period: null });
    form.leave();
  };

  return (
    <Sheet
      title="Choose a period"
      footer={
        <Row wrap>
          <Button label="This week" fill="outline" grow onPress={showThisWeek} />
          <Button label="Show" grow onPress={form.submit} />
        </Row>
      }
    >
      <FormChoice form={form} name="unit" label="Length" options={UNITS} />
      <FormBox form={form} name="day" box={DayBox} label={DAY_LABELS[typed.unit]} />
      {typed.unit === 'range' && <FormBox form={form} name="last" box={DayBox} label="Last day" />}
      {period && <Text weight="bold">{formatRange(periodRange(period, weekStartsOn))}</Text>}
    </Sheet>
  );
}
