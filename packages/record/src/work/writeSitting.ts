import type { Id } from '@wagelight/core/id';
import { Refusal } from '@wagelight/core/refusal';
import type { Occasion } from '@wagelight/core/time/entered';
import { formatDayAndTime, formatTime } from '@wagelight/core/time/format';
import type { Instant } from '@wagelight/core/time/instant';
import { dayOf, offsetMinutes, usableZone } from '@wagelight/core/time/zone';
import { isWellFormed, type Note, type Sitting } from '@wagelight/core/work/sitting';
import { closedSlices } from '@wagelight/core/work/slices';
import { toBit } from '../sql/bit';
import type { Tx } from '../sql/database';
import { insertRows } from '../sql/insertRows';
import { prepared, type Slots } from '../sql/prepared';
import type { WorkTables } from './tables';

// Sittings never overlap, so only the last one to start before an instant can reach past it.
const selectLastBefore = prepared((db, slot: Slots<{ id: Id; before: Instant }>) =>
  db
    .selectFrom('sittings')
    .innerJoin('clients', 'clients.id', 'sittings.clientId')
    .select(['name', 'start', 'end', 'zone', 'offsetMinutes'])
    .where('start', '<', slot.before)
    .where('sittings.id', '!=', slot.id)
    .whereRef('end', 'is not', 'start')
    .orderBy('start', 'desc')
    .limit(1),
);
// The stored zone stays, since this phone may know it only by its offset.
const upsertSitting = prepared((db, slot: Slots<WorkTables['sittings']>) => {
  const { id, zone, clientId, start, end, ownRate, byHand } = slot;
  const changeable = { clientId, start, end, ownRate, byHand, offsetMinutes: slot.offsetMinutes };
  return db
    .insertInto('sittings')
    .values({ id, zone, ...changeable })
    .onConflict(conflict => conflict.column('id').doUpdateSet(changeable));
});
const deleteSegments = prepared((db, slot: Slots<{ id: Id }>) =>
  db.deleteFrom('segments').where('sittingId', '=', slot.id),
);
const deleteSlices = prepared((db, slot: Slots<{ id: Id }>) =>
  db.deleteFrom('slices').where('sittingId', '=', slot.id),
);

async function refuseClash(
  tx: Tx,
  { id, start, end }: Sitting,
  { hourStyle }: Occasion,
): Promise<void> {
  const [other] = await selectLastBefore(tx, { id, before: end ?? Number.MAX_SAFE_INTEGER });
  if (!other || (other.end !== null && other.end <= start)) return;

  const zone = usableZone(other.zone, other.offsetMinutes);
  const from = formatDayAndTime(other.start, zone, hourStyle);
  if (other.end === null)
    throw new Refusal(`That overlaps the sitting for ${other.name}, running since ${from}.`);
  const formatEnd =
    dayOf(other.start, zone) === dayOf(other.end, zone) ? formatTime : formatDayAndTime;
  throw new Refusal(
    `That overlaps the sitting for ${other.name} on ${from} – ${formatEnd(other.end, zone, hourStyle)}.`,
  );
}

function startOffset(sitting: Sitting): number {
  return Math.round(offsetMinutes(sitting.start, sitting.zone));
}

export function toNoteRow(sitting: Sitting, note: Note): WorkTables['notes'] {
  return {
    ...note,
    sittingId: sitting.id,
    day: dayOf(note.start, sitting.zone),
    isPrivate: toBit(note.isPrivate),
  };
}

export function toSliceRows(sitting: Sitting): WorkTables['slices'][] {
  const offset = startOffset(sitting);
  return closedSlices(sitting).map(({ end, ...slice }) => ({ ...slice, offsetMinutes: offset }));
}

/** Stores a sitting whole, new or changed. Every change of time comes through here. */
export async function writeSitting(tx: Tx, sitting: Sitting, at: Occasion): Promise<void> {
  if (!isWellFormed(sitting))
    throw new Refusal('A sitting’s tasks must follow one another, from its start to its end.');
  await refuseClash(tx, sitting, at);

  const { id, byHand } = sitting;
  await upsertSitting(tx, {
    ...sitting,
    byHand: toBit(byHand),
    offsetMinutes: startOffset(sitting),
  });
  await deleteSegments(tx, { id });
  await deleteSlices(tx, { id });
  await insertRows(
    tx,
    'segments',
    sitting.segments.map(segment => ({ ...segment, sittingId: id })),
  );
  await insertRows(
    tx,
    'notes',
    sitting.notes.map(note => toNoteRow(sitting, note)),
  );
  await insertRows(tx, 'slices', toSliceRows(sitting));
}

export async function deleteSitting(tx: Tx, id: Id): Promise<void> {
  await tx.deleteFrom('sittings').where('id', '=', id).execute();
}
