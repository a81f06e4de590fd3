import type { Id } from '@wagelight/core/id';
import { Refusal } from '@wagelight/core/refusal';
import { usableZone } from '@wagelight/core/time/zone';
import type { Note, Segment, Sitting } from '@wagelight/core/work/sitting';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Bit } from '../sql/bit';
import type { Db, Tables } from '../sql/database';
import { prepared, type Slots } from '../sql/prepared';
import type { WorkTables } from './tables';

type SittingRow = WorkTables['sittings'] & Record<'segments' | 'notes', string>;
type NoteRow = Omit<Note, 'isPrivate'> & { isPrivate: Bit };

// Nearly every screen reads the running sitting, so it comes whole in one statement.
const segmentsJson = sql<string>`(
  select json_group_array(json_object(
    'id', id, 'taskId', taskId, 'start', start, 'end', "end") order by start, id)
  from segments where sittingId = sittings.id)`;
const notesJson = sql<string>`(
  select json_group_array(json_object(
    'id', id, 'segmentId', segmentId, 'text', text, 'start', start, 'end', "end",
    'isPrivate', isPrivate) order by start, id)
  from notes where sittingId = sittings.id)`;

const sittings = (db: Db): SelectQueryBuilder<Tables, 'sittings', SittingRow> =>
  db
    .selectFrom('sittings')
    .selectAll()
    .select([segmentsJson.as('segments'), notesJson.as('notes')]);

const selectRunning = prepared(db => sittings(db).where('end', 'is', null));
const selectById = prepared((db, slot: Slots<{ id: Id }>) =>
  sittings(db).where('id', '=', slot.id),
);

function toSitting(row: SittingRow | undefined): Sitting | null {
  if (!row) return null;
  const { zone, offsetMinutes, byHand, segments, notes, ...head } = row;
  return {
    ...head,
    zone: usableZone(zone, offsetMinutes),
    byHand: byHand === 1,
    segments: JSON.parse(segments) as Segment[],
    notes: (JSON.parse(notes) as NoteRow[]).map(note => ({
      ...note,
      isPrivate: note.isPrivate === 1,
    })),
  };
}

export async function readRunningSitting(db: Db): Promise<Sitting | null> {
  const [row] = await selectRunning(db, {});
  return toSitting(row);
}

export async function readSitting(db: Db, id: Id): Promise<Sitting | null> {
  const [row] = await selectById(db, { id });
  return toSitting(row);
}

export async function requireSitting(db: Db, id: Id): Promise<Sitting> {
  const sitting = await readSitting(db, id);
  if (!sitting) throw new Refusal('That sitting has been deleted.');
  return sitting;
}
