import type { Id } from '@wagelight/core/id';
import { Refusal } from '@wagelight/core/refusal';
import type { Client, PayRule, Rate } from '@wagelight/core/work/client';
import { sql } from 'kysely';
import type { Db } from '../sql/database';
import { prepared, type Slots } from '../sql/prepared';
import type { WorkTables } from './tables';

type PayRuleRow = Omit<WorkTables['payRules'], 'clientId'>;

// A history comes as one JSON value, since each row that leaves SQLite costs more than its parsing.
const ratesJson = sql<string>`(
  select json_group_array(json_object('from', "from", 'hourly', hourly) order by "from")
  from rates where clientId = clients.id)`;
const payRulesJson = sql<string>`(
  select json_group_array(json_object(
    'from', "from", 'weeklySeconds', weeklySeconds, 'dailySeconds', dailySeconds,
    'multiplier', multiplier, 'incrementMinutes', incrementMinutes) order by "from")
  from payRules where clientId = clients.id)`;

/** A null id means all of them. */
const selectClients = prepared((db, slot: Slots<{ id: Id | null }>) =>
  db
    .selectFrom('clients')
    .select(['id', 'name', 'archived', 'kind', 'weekStartsOn'])
    .select([ratesJson.as('rates'), payRulesJson.as('payRules')])
    .where('id', '=', sql<Id>`coalesce(${slot.id}, id)`)
    .orderBy('name', order => order.collate('nocase')),
);

function toPayRule({
  from,
  weeklySeconds,
  dailySeconds,
  multiplier,
  incrementMinutes,
}: PayRuleRow): PayRule {
  const overtime =
    weeklySeconds === null || multiplier === null
      ? null
      : { weeklySeconds, dailySeconds, multiplier };
  return { from, overtime, incrementMinutes };
}

async function readMatching(db: Db, id: Id | null): Promise<Client[]> {
  return (await selectClients(db, { id })).map(row => ({
    ...row,
    archived: row.archived === 1,
    rates: JSON.parse(row.rates) as Rate[],
    payRules: (JSON.parse(row.payRules) as PayRuleRow[]).map(toPayRule),
  }));
}

/** Every client by name, archived ones included. */
export function readClients(db: Db): Promise<Client[]> {
  return readMatching(db, null);
}

/** Null once the client has been deleted. */
export async function readClient(db: Db, id: Id): Promise<Client | null> {
  const [client] = await readMatching(db, id);
  return client ?? null;
}

export async function requireClient(db: Db, id: Id): Promise<Client> {
  const client = await readClient(db, id);
  if (!client) throw new Refusal('That client has been deleted.');
  return client;
}
