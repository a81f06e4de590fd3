import { z } from 'zod';
import { rateField } from '../money/typed';
import { ALL_TIME, dayField, inForce, type Day } from '../time/calendar';
import { clientSchema, rateOn, withEntry, type Client, type Rate } from './client';

export const clientEditSchema = clientSchema.extend({
  /** `mistake` replaces the present rate for as long as it has applied. */
  applies: z.enum(['today', 'date', 'mistake']),
  from: dayField,
});

export type ClientEdit = z.input<typeof clientEditSchema>;

interface RateChange {
  from: Day;
  /** The history as it would be. */
  rates: Rate[];
  /** Those that began between `from` and today. Kept, they would override the new rate. */
  replaced: Rate[];
}

/** Null if the rate is unchanged or cannot be read. */
export function rateChange(client: Client, edit: ClientEdit, today: Day): RateChange | null {
  const hourly = rateField.safeParse(edit.hourly).data;
  if (hourly === undefined || hourly === rateOn(client, today)) return null;
  const from = {
    today,
    date: edit.from,
    mistake: inForce(client.rates, today)?.from ?? ALL_TIME.from,
  }[edit.applies];
  const replaced = client.rates.slice(1).filter(rate => rate.from > from && rate.from <= today);
  const kept = client.rates.filter(rate => !replaced.includes(rate));
  return { from, rates: withEntry(kept, { from, hourly }), replaced };
}

/** Reads a rate's form into the history as it would be. `was` is the rate being changed, if any. */
export function rateHistorySchema(client: Client, was: Rate | null): z.ZodType<Rate[], Rate> {
  const others = client.rates.filter(rate => rate.from !== was?.from);
  const from = was?.from === ALL_TIME.from ? z.string() : dayField;
  return z
    .object({
      hourly: rateField,
      from: from.refine(
        day => others.every(rate => rate.from !== day),
        'Another rate starts on that day. Change that one instead.',
      ),
    })
    .transform(rate => withEntry(others, rate));
}
