import type { Id } from '@wagelight/core/id';
import { Refusal } from '@wagelight/core/refusal';
import type { Occasion } from '@wagelight/core/time/entered';
import { dayOf, offsetMinutes } from '@wagelight/core/time/zone';
import { isWellFormed, type Note, type Sitting } from '@wagelight/core/work/sitting';
import { closedSlices } from '@wagelight/core/work/slices';
import { toBit } from '../sql/bit';
import type { Tx } from '../sql/database';
import { insertRows } from '../sql/insertRows';
import { prepared, type Slots } from '../sql/prepared';
import { refuseClash } from './clash';
import type { WorkTables } from './tables';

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
