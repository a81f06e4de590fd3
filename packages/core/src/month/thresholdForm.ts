import { z } from 'zod';
import { amountField } from '../money/typed';
import { nameField, textField } from '../text';
import { monthField, type Month } from '../time/calendar';
import { PRESET_IDS, type PresetId } from './threshold';

export interface ThresholdInput {
  from: Month;
  preset: PresetId | null;
  label: string;
  /** Ignored with a preset. */
  amount: string;
  meaning: string;
  alertAt80: boolean;
}

const MEANING_LIMIT = 300;

export const thresholdAmountField = amountField.refine(
  amount => amount !== '0',
  'Enter an amount above $0.',
);

const common = {
  label: nameField('Enter a name for this amount.'),
  meaning: z.string().trim().pipe(textField(MEANING_LIMIT)),
  alertAt80: z.boolean(),
  from: monthField,
};

export const thresholdSchema: z.ZodType<ThresholdInput, ThresholdInput> = z.discriminatedUnion(
  'preset',
  [
    z.object({ ...common, preset: z.null(), amount: thresholdAmountField }),
    z.object({ ...common, preset: z.enum(PRESET_IDS), amount: z.string() }),
  ],
);

export const presetAmountSchema = z.object({ amount: thresholdAmountField });
