import { groupBy } from '@wagelight/core/collections';
import type { Id } from '@wagelight/core/id';
import type { Cents } from '@wagelight/core/money/money';
import { rateField } from '@wagelight/core/money/typed';
import { Refusal } from '@wagelight/core/refusal';
import { checked } from '@wagelight/core/text';
import {
  ALL_TIME,
  dayField,
  monthOf,
  monthRange,
  type Day,
  type Month,
} from '@wagelight/core/time/calendar';
import type { Instant } from '@wagelight/core/time/instant';
import type { Client, Rate } from '@wagelight/core/work/client';
import { grossOf, priceWork } from '@wagelight/core/work/pricing';
import type { Db, Tx } from '../sql/database';
import { requireClient } from './readClients';
import { readWorkTotals } from './readWork';

interface MonthChange {
  month: Month;
  before: Cents;
  after: Cents;
}

/** Applies from its date until the next dated rate. */
export async function setRate(
  tx: Tx,
  { clientId, from, hourly }: Rate & { clientId: Id },
): Promise<void> {
  // A client's first rate is dated before any day that can be chosen.
  if (from !== ALL_TIME.from) checked(dayField, from);
  await requireClient(tx, clientId);
  await tx
    .replaceInto('rates')
    .values({ clientId, from, hourly: checked(rateField, hourly) })
    .execute();
}

export async function removeRate(
  tx: Tx,
  { clientId, from }: { clientId: Id; from: Day },
): Promise<void> {
  const { rates } = await requireClient(tx, clientId);
  if (rates[0]?.from === from)
    throw new Refusal('A client’s first rate can be corrected, but not removed.');
  await tx.deleteFrom('rates').where('clientId', '=', clientId).where('from', '=', from).execute();
}

/** The months whose gross would change if the client had the proposed rates and pay rules from `from` on. */
export async function readMonthChanges(
  db: Db,
  proposed: Client,
  from: Day,
  now: Instant,
): Promise<MonthChange[]> {
  const range = { from: monthRange(monthOf(from)).from, until: ALL_TIME.until };
  const grossByMonth = async (client: Client): Promise<[Month, Cents][]> => {
    const priced = priceWork(await readWorkTotals(db, range, client), now);
    return Array.from(
      groupBy(priced, ({ piece }) => monthOf(piece.day)),
      ([month, inMonth]) => [month, grossOf(inMonth).cents()],
    );
  };

  const stored = await requireClient(db, proposed.id);
  // A client from a `Work` lacks its old rates. No proposal removes a first rate.
  const older = stored.rates.filter(rate => proposed.rates.every(other => rate.from < other.from));
  const before = new Map(await grossByMonth(stored));
  return (await grossByMonth({ ...proposed, rates: [...older, ...proposed.rates] }))
    .map(([month, after]) => ({ month, before: before.get(month) ?? 0, after }))
    .filter(change => change.before !== change.after);
}
