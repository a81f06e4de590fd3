import { PRESETS } from '@wagelight/content/amounts/presets';
import { amountField, percentField } from '@wagelight/core/money/typed';
import { PRESET_IDS } from '@wagelight/core/month/threshold';
import { thresholdAmountField } from '@wagelight/core/month/thresholdForm';
import { monthField } from '@wagelight/core/time/calendar';
import { saveOutgoing } from '@wagelight/record/month/outgoings';
import { setThreshold } from '@wagelight/record/month/writeThreshold';
import type { Tx } from '@wagelight/record/sql/database';
import { z } from 'zod';
import { numberOrText } from '../fields';
import { definePart, enterEach } from '../part';

/** Without a first month, it applies to every month. */
const from = monthField.default('1970-01');

const threshold = z
  .strictObject({
    from,
    preset: z.enum(PRESET_IDS).optional(),
    monthlyAmount: numberOrText(thresholdAmountField).optional(),
    label: z.string().optional(),
    meaning: z.string().optional(),
    alertAt80: z.boolean().default(false),
  })
  .refine(
    ({ preset, monthlyAmount }) => (preset === undefined) !== (monthlyAmount === undefined),
    'Give a monthlyAmount or a preset, not both.',
  );

const deduction = z.strictObject({ from, label: z.string(), percent: numberOrText(percentField) });
const cost = z.strictObject({ from, label: z.string(), amount: numberOrText(amountField) });

function enterThreshold(
  tx: Tx,
  { preset, monthlyAmount = '', label, meaning, ...rest }: z.output<typeof threshold>,
): Promise<void> {
  const usual = preset ? PRESETS[preset] : { label: 'Monthly amount', meaning: '' };
  return setThreshold(tx, {
    ...rest,
    preset: preset ?? null,
    amount: monthlyAmount,
    label: label ?? usual.label,
    meaning: meaning ?? usual.meaning,
  });
}

export const monthPart = definePart(
  {
    threshold: threshold.nullish(),
    thresholdChanges: z.array(threshold).default([]),
    deductions: z.array(deduction).default([]),
    costs: z.array(cost).default([]),
  },
  async (tx, scenario) => {
    if (scenario.threshold) await enterThreshold(tx, scenario.threshold);
    await enterEach('thresholdChanges', scenario.thresholdChanges, each =>
      enterThreshold(tx, each),
    );
    await enterEach('deductions', scenario.deductions, ({ percent, ...rest }) =>
      saveOutgoing(tx, { kind: 'deduction', value: percent, ...rest }),
    );
    await enterEach('costs', scenario.costs, ({ amount, ...rest }) =>
      saveOutgoing(tx, { kind: 'cost', value: amount, ...rest }),
    );
  },
);
