import { newId, type Id } from '@wagelight/core/id';
import { Exact, type DecimalText } from '@wagelight/core/money/money';
import {
  OUTGOING_LIMIT,
  OUTGOING_SCHEMAS,
  totalOf,
  type Outgoing,
  type OutgoingKind,
} from '@wagelight/core/month/outgoings';
import { Refusal } from '@wagelight/core/refusal';
import { checked, count } from '@wagelight/core/text';
import { monthField, type Month } from '@wagelight/core/time/calendar';
import { formatMonth } from '@wagelight/core/time/format';
import type { Db, Tx } from '../sql/database';
import { prepared, type Slots } from '../sql/prepared';

interface Change {
  kind: OutgoingKind;
  id: Id;
  from: Month;
  label: string;
}

type Latest = Omit<Outgoing, 'value'> & { value: DecimalText | null };

const STORAGE = {
  deduction: { table: 'deductions', column: 'percent' },
  cost: { table: 'monthlyCosts', column: 'amount' },
} as const;

function latestOf(kind: OutgoingKind): (db: Db, params: { month: Month }) => Promise<Latest[]> {
  const { table, column } = STORAGE[kind];
  return prepared((db, slot: Slots<{ month: Month }>) =>
    db
      .selectFrom(table)
      // Beside max(), SQLite takes the other columns from the row that holds it.
      .select(row => ['id', 'label', row.ref(column).as('value'), row.fn.max('from').as('from')])
      .where('from', '<=', slot.month)
      .groupBy('id')
      .orderBy('id'),
  );
}
const selectLatest = { deduction: latestOf('deduction'), cost: latestOf('cost') };

/** Those in force in a month, in the order they were added. */
export async function readOutgoings(db: Db, kind: OutgoingKind, month: Month): Promise<Outgoing[]> {
  const rows = await selectLatest[kind](db, { month });
  return rows.flatMap(({ id, label, value }) => (value === null ? [] : { id, label, value }));
}

/** The months in which one of them changes, or any does, earliest first. */
export async function readChangeMonths(db: Db, kind: OutgoingKind, id?: Id): Promise<Month[]> {
  const all = db.selectFrom(STORAGE[kind].table).select('from').distinct().orderBy('from');
  const rows = await (id === undefined ? all : all.where('id', '=', id)).execute();
  return rows.map(({ from }) => from);
}

async function write(
  tx: Tx,
  { kind, id, from, label }: Change,
  value: DecimalText | null,
): Promise<void> {
  const { table, column } = STORAGE[kind];
  await tx
    .replaceInto(table)
    .values({ id, from: checked(monthField, from), label, [column]: value })
    .execute();
}

async function refuseExcess(tx: Tx, kind: OutgoingKind, month: Month): Promise<void> {
  const outgoings = await readOutgoings(tx, kind, month);
  if (outgoings.length > OUTGOING_LIMIT)
    throw new Refusal(`A month can have at most ${count(OUTGOING_LIMIT, kind)}.`);
  const total = totalOf(outgoings);
  if (kind === 'deduction' && new Exact(total).gt(100)) {
    throw new Refusal(
      `Deductions can total at most 100%. This would make ${total}% in ${formatMonth(month)}.`,
      'value',
    );
  }
}

/** Adds one, or changes it from a month until its next dated change. */
export async function saveOutgoing(
  tx: Tx,
  { kind, from, id = newId(), ...typed }: Omit<Change, 'id'> & { id?: Id; value: string },
): Promise<void> {
  const { label, value } = checked(OUTGOING_SCHEMAS[kind], typed);
  await write(tx, { kind, id, from, label }, value);
  for (const month of await readChangeMonths(tx, kind))
    if (month >= from) await refuseExcess(tx, kind, month);
}

/** Ends one from a month until its next dated change. Earlier months keep it. */
export async function removeOutgoing(tx: Tx, change: Change): Promise<void> {
  const { table, column } = STORAGE[change.kind];
  await write(tx, change, null);
  const kept = await tx
    .selectFrom(table)
    .select('id')
    .where('id', '=', change.id)
    .where(column, 'is not', null)
    .executeTakeFirst();
  if (!kept) await tx.deleteFrom(table).where('id', '=', change.id).execute();
}
