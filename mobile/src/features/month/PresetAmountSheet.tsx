import { PRESETS } from '@wagelight/content/amounts/presets';
import { presetAmountSchema } from '@wagelight/core/month/thresholdForm';
import { setPresetAmount } from '@wagelight/record/month/writeThreshold';
import type { ReactElement } from 'react';
import { useRun } from '../../data/useRun';
import type { ScreenProps } from '../../navigation/routes';
import { FormNumber } from '../../ui/form/fields';
import { FormSheet } from '../../ui/form/FormSheet';
import { useSaveForm } from '../../ui/form/useSaveForm';

export function PresetAmountSheet({ route }: ScreenProps<'PresetAmount'>): ReactElement {
  const { preset, year } = route.params;
  const run = useRun();
  const form = useSaveForm({
    schema: presetAmountSchema,
    initial: { amount: '' },
    save: ({ amount }) => run(setPresetAmount, { preset, year, amount }),
  });
  return (
    <FormSheet title={PRESETS[preset].label} form={form} showsMoney>
      <FormNumber
        form={form}
        name="amount"
        label={`Monthly amount for ${year}`}
        hint={`Social Security publishes it at ssa.gov. It applies to every month of ${year}.`}
        autoFocus
      />
    </FormSheet>
  );
}
