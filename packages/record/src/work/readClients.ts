import type { Id } from '@wagelight/core/id';
import { Refusal } from '@wagelight/core/refusal';
import type { Day, DayRange } from '@wagelight/core/time/calendar';
import type { Client, PayRule, Rate } from '@wagelight/core/work/client';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Db, Tables } from '../sql/database';
import { prepared, type Slots } from '../sql/prepared';
import type { WorkTables } from './tables';

type PayRuleRow = Omit<WorkTables['payRules'], 'clientId'>;

type ClientRow = Omit<WorkTables['clients'], 'createdAt'> & Record<'rates' | 'payRules', string>;

// A history comes as one JSON value, since each row that leaves SQLite costs more than its parsing.
const ratesJson = (since: RawBuilder<Day>): RawBuilder<string> => sql`(
  select json_group_array(json_object('from', "from", 'hourly', hourly) order by "from")
  from rates where clientId = clients.id and "from" >= ifnull(${since}, ''))`;
const payRulesJson = sql<string>`(
  select json_group_array(json_object(
    'from', "from", 'weeklySeconds', weeklySeconds, 'dailySeconds', dailySeconds,
    'multiplier', multiplier, 'incrementMinutes', incrementMinutes) order by "from")
  from payRules where clientId = clients.id)`;

function clientsByName(
  db: Db,
  ratesSince = sql<Day>`null`,
): SelectQueryBuilder<Tables, 'clients', ClientRow> {
  return db
    .selectFrom('clients')
    .select(['id', 'name', 'archived', 'kind', 'weekStartsOn'])
    .select([ratesJson(ratesSince).as('rates'), payRulesJson.as('payRules')])
    .orderBy('name', order => order.collate('nocase'));
}

const selectAll = prepared(db => clientsByName(db));
const selectById = prepared((db, slot: Slots<{ id: Id }>) =>
  clientsByName(db).where('id', '=', slot.id),
);

// A sitting keeps the rate of the day it began, however long before the range that was.
const selectToPrice = prepared((db, slot: Slots<DayRange & { firstDay: Day }>) =>
  clientsByName(
    db,
    sql`(
      select max("from") from rates where clientId = clients.id and "from" <= (
        select ifnull(min(beganOn), ${slot.firstDay}) from slices
        where day >= ${slot.from} and day < ${slot.until} and beganOn < ${slot.firstDay}))`,
  ),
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

function toClient(row: ClientRow): Client {
  return {
    ...row,
    archived: row.archived === 1,
    rates: JSON.parse(row.rates) as Rate[],
    payRules: (JSON.parse(row.payRules) as PayRuleRow[]).map(toPayRule),
  };
}

/** Every client by name, archived ones included. */
export async function readClients(db: Db): Promise<Client[]> {
  return (await selectAll(db, {})).map(toClient);
}

/** The same, less the rates that are too old for the range's work and the running sitting. */
export async function readClientsToPrice(
  db: Db,
  range: DayRange,
  runningSince: Day | null,
): Promise<Client[]> {
  const firstDay = runningSince !== null && runningSince < range.from ? runningSince : range.from;
  return (await selectToPrice(db, { ...range, firstDay })).map(toClient);
}

/** Null once the client has been deleted. */
export async function readClient(db: Db, id: Id): Promise<Client | null> {
  const [row] = await selectById(db, { id });
  return row ? toClient(row) : null;
}

export async function requireClient(db: Db, id: Id): Promise<Client> {
  const client = await readClient(db, id);
  if (!client) throw new Refusal('That client has been deleted.');
  return client;
}
