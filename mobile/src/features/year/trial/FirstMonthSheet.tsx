import { firstMonthSchema } from '@wagelight/core/trial/ruling';
import { setFirstMonth, stopCounting } from '@wagelight/record/trial/writeTrial';
import type { ReactElement } from 'react';
import { useRun } from '../../../data/useRun';
import type { ScreenProps } from '../../../navigation/routes';
import { confirm } from '../../../store/questions';
import { Button } from '../../../ui/Button';
import { FormBox } from '../../../ui/form/fields';
import { FormSheet } from '../../../ui/form/FormSheet';
import { MonthBox } from '../../../ui/form/MonthBox';
import { useSaveForm } from '../../../ui/form/useSaveForm';
import { Text } from '../../../ui/Text';

export function FirstMonthSheet({ route }: ScreenProps<'FirstTrialMonth'>): ReactElement {
  const { firstMonth, isCounting } = route.params;
  const run = useRun();
  const form = useSaveForm({
    schema: firstMonthSchema,
    initial: { firstMonth },
    save: input => run(setFirstMonth, input),
  });

  const stop = async (): Promise<void> => {
    const message = 'The months that you marked are kept, and come back if you start again.';
    if (await confirm({ title: 'Stop counting trial months?', message, label: 'Stop' }))
      await run(stopCounting, null).then(form.leave);
  };

  return (
    <FormSheet title="Where the count starts" form={form}>
      <Text ink="muted">
        No month counts until you have both applied for disability benefits and become entitled to
        them. Choose the later of those two months. If you are unsure, ask Social Security.
      </Text>
      <FormBox form={form} name="firstMonth" box={MonthBox} label="First month" />
      {isCounting && <Button label="Stop counting" fill="none" tone="danger" onPress={stop} />}
    </FormSheet>
  );
}
