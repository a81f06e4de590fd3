import type { Id } from '@wagelight/core/id';
import type { DayRange } from '@wagelight/core/time/calendar';
import { usableZone } from '@wagelight/core/time/zone';
import type { Client } from '@wagelight/core/work/client';
import type { TimesheetSource } from '@wagelight/core/work/timesheet';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../sql/database';
import { prepared, type Slots } from '../sql/prepared';
import { readWorkerName } from './profile';
import { requireClient } from './readClients';
import { readWork } from './readWork';

type IdList = Slots<{ ids: string }>;

const listed = (slot: IdList): RawBuilder<Id> => sql`(select value from json_each(${slot.ids}))`;

const selectNotes = prepared((db, slot: Slots<DayRange & { clientId: Id }>) =>
  db
    .selectFrom('notes')
    // A cross join keeps SQLite from starting at the client, and so reading all its years.
    .crossJoin('segments')
    .crossJoin('sittings')
    .select(['notes.id', 'notes.sittingId', 'taskId', 'day', 'text', 'notes.start', 'notes.end'])
    .whereRef('segments.id', '=', 'notes.segmentId')
    .whereRef('sittings.id', '=', 'notes.sittingId')
    .where('day', '>=', slot.from)
    .where('day', '<', slot.until)
    .where('clientId', '=', slot.clientId)
    .where('isPrivate', '=', 0)
    .orderBy('notes.start')
    .orderBy('notes.id'),
);
const selectSittings = prepared((db, slot: IdList) =>
  db
    .selectFrom('sittings')
    .select(['id', 'zone', 'offsetMinutes', 'byHand'])
    .where('id', 'in', listed(slot)),
);
const selectTasks = prepared((db, slot: IdList) =>
  db.selectFrom('tasks').select(['id', 'name']).where('id', 'in', listed(slot)),
);

export async function readTimesheetSource(
  db: Db,
  clientId: Id,
  range: DayRange,
): Promise<TimesheetSource> {
  return readTimesheetOf(db, await requireClient(db, clientId), range);
}

export async function readTimesheetOf(
  db: Db,
  client: Client,
  range: DayRange,
): Promise<TimesheetSource> {
  const work = await readWork(db, range, client);
  const notes = await selectNotes(db, { ...range, clientId: client.id });

  const { running } = work;
  const places = [
    ...work.pieces,
    ...notes,
    ...(running?.segments.map(({ taskId }) => ({ taskId, sittingId: running.id })) ?? []),
  ];
  const sittings = await selectSittings(db, {
    ids: JSON.stringify(places.map(place => place.sittingId)),
  });
  return {
    workerName: await readWorkerName(db),
    client,
    work,
    notes,
    sittings: sittings.map(({ id, zone, offsetMinutes, byHand }) => ({
      id,
      zone: usableZone(zone, offsetMinutes),
      byHand: byHand === 1,
    })),
    tasks: await selectTasks(db, { ids: JSON.stringify(places.map(place => place.taskId)) }),
  };
}
