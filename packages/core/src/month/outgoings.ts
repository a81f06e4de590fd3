import { z } from 'zod';
import type { Id } from '../id';
import { Exact, type DecimalText } from '../money/money';
import { amountField, percentField } from '../money/typed';
import { nameField } from '../text';

export type OutgoingKind = 'deduction' | 'cost';

/** What comes off a month's gross: a deduction in percent, or a cost in dollars. */
export interface Outgoing {
  id: Id;
  label: string;
  value: DecimalText;
}

/** Of each kind, in any one month. */
export const OUTGOING_LIMIT = 200;

export const OUTGOING_SCHEMAS = {
  deduction: z.object({ label: nameField('Enter a name for the deduction.'), value: percentField }),
  cost: z.object({ label: nameField('Enter a name for the cost.'), value: amountField }),
};

export function totalOf(outgoings: readonly Outgoing[]): DecimalText {
  return Exact.sum(0, ...outgoings.map(({ value }) => value)).toFixed();
}
