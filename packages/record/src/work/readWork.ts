import type { Id } from '@wagelight/core/id';
import type { DayRange } from '@wagelight/core/time/calendar';
import { SECOND } from '@wagelight/core/time/instant';
import { dayOf, usableZone } from '@wagelight/core/time/zone';
import type { Client } from '@wagelight/core/work/client';
import { overtimeRange, pricingRange, type Work } from '@wagelight/core/work/pricing';
import type { Slice, Stint } from '@wagelight/core/work/slices';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Db, Tables } from '../sql/database';
import { prepared, type Slots } from '../sql/prepared';
import { readClientsToPrice } from './readClients';
import { readRunningSitting } from './readSitting';

/** A null client means all of them. */
type Scope = DayRange & { clientId: Id | null };

type Part = Pick<Stint, 'taskId' | 'start' | 'seconds'>;

function bySittingAndDay(
  db: Db,
  slot: Slots<Scope>,
): SelectQueryBuilder<Tables, 'slices', Omit<Stint, keyof Part>> {
  return db
    .selectFrom('slices')
    .select(['clientId', 'sittingId', 'day', 'beganOn', 'ownRate'])
    .where('day', '>=', slot.from)
    .where('day', '<', slot.until)
    .where('clientId', '=', sql<Id>`coalesce(${slot.clientId}, clientId)`)
    .groupBy(['day', 'sittingId']);
}

// Both are JSON, since each value that leaves SQLite costs more than its parsing.
const partsJson = sql<string>`json_group_array(json_object(
  'taskId', taskId, 'start', start, 'seconds', seconds))`;
const stintsJson = sql<string>`json_group_array(json_object(
  'clientId', clientId, 'sittingId', sittingId, 'taskId', taskId, 'day', day, 'beganOn', beganOn,
  'ownRate', ownRate, 'start', start, 'seconds', seconds))`;

const selectSlices = prepared((db, slot: Slots<Scope>) =>
  bySittingAndDay(db, slot).select(['zone', 'offsetMinutes', partsJson.as('parts')]),
);

/** `rounded` is a JSON list of the clients whose tasks are kept apart, to be rounded up one by one. */
const selectStints = prepared((db, slot: Slots<Scope & { rounded: string }>) => {
  const roundedTask = sql`case when clientId in (select value from json_each(${slot.rounded})) then taskId end`;
  const summed = bySittingAndDay(db, slot)
    .select(({ fn }) => ['taskId', fn.min('start').as('start'), fn.sum('seconds').as('seconds')])
    .groupBy(roundedTask);
  return db.selectFrom(summed.as('stints')).select(stintsJson.as('json'));
});

async function readSlices(db: Db, scope: Scope): Promise<Slice[]> {
  const slices: Slice[] = [];
  for (const row of await selectSlices(db, scope)) {
    const { clientId, sittingId, day, beganOn, ownRate } = row;
    const zone = usableZone(row.zone, row.offsetMinutes);
    for (const { taskId, start, seconds } of JSON.parse(row.parts) as Part[]) {
      const end = start + seconds * SECOND;
      slices.push({
        clientId,
        sittingId,
        taskId,
        day,
        start,
        end,
        seconds,
        beganOn,
        ownRate,
        zone,
      });
    }
  }
  return slices;
}

async function readStints(db: Db, scope: Scope, clients: Client[]): Promise<Stint[]> {
  const ids = clients
    .filter(({ payRules }) => payRules.some(rule => rule.incrementMinutes))
    .map(({ id }) => id);
  const [row] = await selectStints(db, { ...scope, rounded: JSON.stringify(ids) });
  return row ? (JSON.parse(row.json) as Stint[]) : [];
}

async function gather<Piece extends Stint>(
  db: Db,
  range: DayRange,
  only: Client | undefined,
  readPieces: (db: Db, scope: Scope, clients: Client[]) => Promise<Piece[]>,
): Promise<Work<Piece>> {
  const running = await readRunningSitting(db);
  const runningSince = running && dayOf(running.start, running.zone);
  const clients = only ? [only] : await readClientsToPrice(db, overtimeRange(range), runningSince);
  const pieces = await readPieces(
    db,
    { ...pricingRange(range, clients), clientId: only?.id ?? null },
    clients,
  );
  return {
    range,
    clients,
    pieces: pieces.sort((a, b) => a.start - b.start),
    running: only && only.id !== running?.clientId ? null : running,
  };
}

/** The work in a range, for all clients or one, with the times at which it was done. */
export function readWork(db: Db, range: DayRange, only?: Client): Promise<Work> {
  return gather(db, range, only, readSlices);
}

/** The same work summed in SQL: enough for any total by day, client or rate, and quicker. */
export function readWorkTotals(db: Db, range: DayRange, only?: Client): Promise<Work<Stint>> {
  return gather(db, range, only, readStints);
}
