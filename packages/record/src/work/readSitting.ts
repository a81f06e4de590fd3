import type { Id } from '@wagelight/core/id';
import { Refusal } from '@wagelight/core/refusal';
import { usableZone } from '@wagelight/core/time/zone';
import type { Sitting } from '@wagelight/core/work/sitting';
import type { Db } from '../sql/database';
import { prepared, type Slots } from '../sql/prepared';
import type { WorkTables } from './tables';

type ById = Slots<{ id: Id }>;

const selectRunning = prepared(db =>
  db.selectFrom('sittings').selectAll().where('end', 'is', null),
);
const selectById = prepared((db, slot: ById) =>
  db.selectFrom('sittings').selectAll().where('id', '=', slot.id),
);
const selectSegments = prepared((db, slot: ById) =>
  db
    .selectFrom('segments')
    .select(['id', 'taskId', 'start', 'end'])
    .where('sittingId', '=', slot.id)
    .orderBy('start'),
);
const selectNotes = prepared((db, slot: ById) =>
  db
    .selectFrom('notes')
    .select(['id', 'segmentId', 'text', 'start', 'end', 'isPrivate'])
    .where('sittingId', '=', slot.id)
    .orderBy('start')
    .orderBy('id'),
);

async function toSitting(db: Db, row: WorkTables['sittings'] | undefined): Promise<Sitting | null> {
  if (!row) return null;
  const { zone, offsetMinutes, byHand, ...head } = row;
  return {
    ...head,
    zone: usableZone(zone, offsetMinutes),
    byHand: byHand === 1,
    segments: await selectSegments(db, row),
    notes: (await selectNotes(db, row)).map(note => ({ ...note, isPrivate: note.isPrivate === 1 })),
  };
}

export async function readRunningSitting(db: Db): Promise<Sitting | null> {
  const [row] = await selectRunning(db, {});
  return toSitting(db, row);
}

export async function readSitting(db: Db, id: Id): Promise<Sitting | null> {
  const [row] = await selectById(db, { id });
  return toSitting(db, row);
}

export async function requireSitting(db: Db, id: Id): Promise<Sitting> {
  const sitting = await readSitting(db, id);
  if (!sitting) throw new Refusal('That sitting has been deleted.');
  return sitting;
}
