import type { Id } from '@wagelight/core/id';
import type { DayRange } from '@wagelight/core/time/calendar';
import { usableZone } from '@wagelight/core/time/zone';
import type { Client } from '@wagelight/core/work/client';
import { pricingRange, type Work } from '@wagelight/core/work/pricing';
import type { Slice, Stint } from '@wagelight/core/work/slices';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Db, Tables } from '../sql/database';
import { prepared, type Slots } from '../sql/prepared';
import { readClients } from './readClients';
import { readRunningSitting } from './readSitting';

/** A null client means all of them. */
type Scope = DayRange & { clientId: Id | null };

function inScope(
  db: Db,
  slot: Slots<Scope>,
): SelectQueryBuilder<Tables, 'slices', Omit<Stint, 'start' | 'seconds'>> {
  return db
    .selectFrom('slices')
    .select(['clientId', 'sittingId', 'taskId', 'day', 'beganOn', 'ownRate'])
    .where('day', '>=', slot.from)
    .where('day', '<', slot.until)
    .where('clientId', '=', sql<Id>`coalesce(${slot.clientId}, clientId)`)
    .orderBy('start');
}

function summed(db: Db, slot: Slots<Scope>): SelectQueryBuilder<Tables, 'slices', Stint> {
  return inScope(db, slot)
    .select(({ fn }) => [fn.min('start').as('start'), fn.sum<number>('seconds').as('seconds')])
    .groupBy(['day', 'sittingId']);
}

const selectSlices = prepared((db, slot: Slots<Scope>) =>
  inScope(db, slot).select([
    'start',
    'seconds',
    'zone',
    'offsetMinutes',
    sql<number>`start + seconds * 1000`.as('end'),
  ]),
);
const sumBySitting = prepared(summed);
const sumByTask = prepared((db, slot: Slots<Scope>) => summed(db, slot).groupBy('taskId'));

async function readSlices(db: Db, scope: Scope): Promise<Slice[]> {
  const slices = await selectSlices(db, scope);
  for (const slice of slices) slice.zone = usableZone(slice.zone, slice.offsetMinutes);
  return slices;
}

function readStints(db: Db, scope: Scope, clients: Client[]): Promise<Stint[]> {
  const roundsEachTask = clients.some(client =>
    client.payRules.some(rule => rule.incrementMinutes),
  );
  return (roundsEachTask ? sumByTask : sumBySitting)(db, scope);
}

async function gather<Piece extends Stint>(
  db: Db,
  range: DayRange,
  only: Client | undefined,
  readPieces: (db: Db, scope: Scope, clients: Client[]) => Promise<Piece[]>,
): Promise<Work<Piece>> {
  const clients = only ? [only] : await readClients(db);
  const pieces = await readPieces(
    db,
    { ...pricingRange(range, clients), clientId: only?.id ?? null },
    clients,
  );
  const running = await readRunningSitting(db);
  return {
    range,
    clients,
    pieces,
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
