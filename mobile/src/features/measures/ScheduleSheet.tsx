import { WEEKDAYS, type Schedule } from '@wagelight/core/measures/schedule';
import { scheduleFormSchema, toScheduleForm } from '@wagelight/core/measures/scheduleForm';
import { weekdayName } from '@wagelight/core/time/format';
import { setSchedule } from '@wagelight/record/measures/reminders';
import type { ReactElement } from 'react';
import { useRun } from '../../data/useRun';
import type { ScreenProps } from '../../navigation/routes';
import { useToday } from '../../store/liveClock';
import { FormBox, FormNumber } from '../../ui/form/fields';
import { FormChoice } from '../../ui/form/FormChoice';
import { FormSheet } from '../../ui/form/FormSheet';
import { useSaveForm } from '../../ui/form/useSaveForm';
import { TimeBox } from '../../ui/form/WhenBoxes';
import type { Option } from '../../ui/Segments';
import { DatesBox } from './DatesBox';

const REPEATS: Option<Schedule['repeat']>[] = [
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'monthly', label: 'Monthly' },
  { value: 'dates', label: 'Fixed dates' },
];

const DAYS = WEEKDAYS.map(value => {
  const spoken = weekdayName(value);
  return { value, spoken, label: spoken.slice(0, 3) };
});

export function ScheduleSheet({ route }: ScreenProps<'ReminderSchedule'>): ReactElement {
  const { ruleId } = route.params;
  const run = useRun();
  const form = useSaveForm({
    schema: scheduleFormSchema,
    initial: toScheduleForm(route.params.schedule, useToday()),
    save: schedule => run(setSchedule, { ruleId, schedule }),
  });
  const repeat = form.watch('repeat');

  return (
    <FormSheet title="When to remind you" form={form}>
      <FormChoice form={form} name="repeat" options={REPEATS} label="How often" />
      {repeat === 'weekly' && (
        <FormChoice form={form} name="weekday" options={DAYS} label="Day of the week" />
      )}
      {repeat === 'monthly' && (
        <FormNumber
          form={form}
          name="dayOfMonth"
          label="Day of the month"
          hint="In a month without this day, it comes on the last day."
          inputMode="numeric"
        />
      )}
      {repeat === 'dates' && (
        <FormBox
          form={form}
          name="dates"
          box={DatesBox}
          label="Dates"
          hint="Each date comes again every year."
        />
      )}
      <FormBox form={form} name="time" box={TimeBox} label="Time" />
    </FormSheet>
  );
}
