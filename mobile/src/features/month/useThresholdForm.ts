import { PRESETS } from '@wagelight/content/amounts/presets';
import { formatPlainAmount } from '@wagelight/core/money/format';
import type { PresetId, Threshold } from '@wagelight/core/month/threshold';
import { thresholdSchema, type ThresholdInput } from '@wagelight/core/month/thresholdForm';
import type { Month } from '@wagelight/core/time/calendar';
import { setThreshold } from '@wagelight/record/month/writeThreshold';
import { useRun } from '../../data/useRun';
import { useSaveForm, type SaveForm } from '../../ui/form/useSaveForm';

const NO_WORDING = { label: '', meaning: '' };

export function useThresholdForm(
  month: Month,
  present: Threshold | null,
): { form: SaveForm<ThresholdInput, ThresholdInput>; choose: (preset: PresetId | null) => void } {
  const run = useRun();
  const form = useSaveForm({
    schema: thresholdSchema,
    initial: {
      from: month,
      preset: present?.preset ?? null,
      label: present?.label ?? '',
      amount: present ? formatPlainAmount(present.amount) : '',
      meaning: present?.meaning ?? '',
      alertAt80: present?.alertAt80 ?? false,
    },
    save: input => run(setThreshold, input),
  });

  /** A preset brings its wording, but never over words that the user wrote. */
  const choose = (preset: PresetId | null): void => {
    const typed = form.getValues();
    const before = typed.preset ? PRESETS[typed.preset] : NO_WORDING;
    const after = preset ? PRESETS[preset] : NO_WORDING;
    for (const name of ['label', 'meaning'] as const)
      if (typed[name] === '' || typed[name] === before[name]) form.setValue(name, after[name]);
    form.setValue('preset', preset, { shouldDirty: true });
    form.clearErrors();
  };

  return { form, choose };
}
