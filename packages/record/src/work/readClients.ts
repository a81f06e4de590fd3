import type { Id } from '@wagelight/core/id';
import { Refusal } from '@wagelight/core/refusal';
import type { Client, PayRule } from '@wagelight/core/work/client';
import type { Db } from '../sql/database';
import { prepared } from '../sql/prepared';
import type { WorkTables } from './tables';

const selectClients = prepared(db =>
  db
    .selectFrom('clients')
    .select(['id', 'name', 'archived', 'kind', 'weekStartsOn'])
    .orderBy('name', order => order.collate('nocase')),
);
const selectRates = prepared(db =>
  db.selectFrom('rates').selectAll().orderBy('clientId').orderBy('from'),
);
const selectPayRules = prepared(db =>
  db.selectFrom('payRules').selectAll().orderBy('clientId').orderBy('from'),
);

function toPayRule({
  from,
  weeklySeconds,
  dailySeconds,
  multiplier,
  incrementMinutes,
}: WorkTables['payRules']): PayRule {
  const overtime =
    weeklySeconds === null || multiplier === null
      ? null
      : { weeklySeconds, dailySeconds, multiplier };
  return { from, overtime, incrementMinutes };
}

/** Every client by name, archived ones included. */
export async function readClients(db: Db): Promise<Client[]> {
  const clients = new Map<Id, Client>();
  for (const row of await selectClients(db, {})) {
    clients.set(row.id, { ...row, archived: row.archived === 1, rates: [], payRules: [] });
  }
  for (const { clientId, from, hourly } of await selectRates(db, {}))
    clients.get(clientId)?.rates.push({ from, hourly });
  for (const row of await selectPayRules(db, {}))
    clients.get(row.clientId)?.payRules.push(toPayRule(row));
  return [...clients.values()];
}

/** Null once the client has been deleted. */
export async function readClient(db: Db, id: Id): Promise<Client | null> {
  return (await readClients(db)).find(client => client.id === id) ?? null;
}

export async function requireClient(db: Db, id: Id): Promise<Client> {
  const client = await readClient(db, id);
  if (!client) throw new Refusal('That client has been deleted.');
  return client;
}
