import type { PresetId } from '@wagelight/core/month/threshold';
import {
  presetAmountSchema,
  thresholdSchema,
  type ThresholdInput,
} from '@wagelight/core/month/thresholdForm';
import { checked } from '@wagelight/core/text';
import type { Month } from '@wagelight/core/time/calendar';
import { toBit } from '../sql/bit';
import type { Tx } from '../sql/database';
import { readThresholdHistory } from './readThreshold';

/** Applies from its month until the next dated change. */
export async function setThreshold(tx: Tx, input: ThresholdInput): Promise<void> {
  const { amount, alertAt80, ...rest } = checked(thresholdSchema, input);
  await tx
    .replaceInto('thresholds')
    .values({ ...rest, amount: rest.preset === null ? amount : null, alertAt80: toBit(alertAt80) })
    .execute();
}

/** Leaves no threshold from this month until the next dated change. */
export async function removeThreshold(tx: Tx, from: Month): Promise<void> {
  await tx
    .replaceInto('thresholds')
    .values({ from, label: '', preset: null, amount: null, meaning: '', alertAt80: 0 })
    .execute();

  // A removal with nothing to remove would cut short a threshold set later for an earlier month.
  const { changes } = await readThresholdHistory(tx);
  for (const [index, change] of changes.entries()) {
    if (!change.setting && !changes[index - 1]?.setting)
      await tx.deleteFrom('thresholds').where('from', '=', change.from).execute();
  }
}

/** The user's figure for a year that the app came without. */
export async function setPresetAmount(
  tx: Tx,
  { preset, year, ...typed }: { preset: PresetId; year: number; amount: string },
): Promise<void> {
  await tx
    .replaceInto('presetAmounts')
    .values({ preset, year, ...checked(presetAmountSchema, typed) })
    .execute();
}
