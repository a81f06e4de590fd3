import type { Id } from '@wagelight/core/id';
import { checked } from '@wagelight/core/text';
import type { Moment } from '@wagelight/core/time/instant';
import { noteTextField, segmentAt, type Note } from '@wagelight/core/work/sitting';
import type { Tx } from '../sql/database';
import { requireSitting } from './readSitting';
import { toNoteRow } from './writeSitting';

export interface NoteInput extends Pick<Note, 'id' | 'start' | 'text' | 'isPrivate'> {
  sittingId: Id;
  /** Stamps the note's end, if it is still open. */
  stop?: boolean;
}

/** Saves a note as it is typed. An empty one is dropped. */
export async function writeNote(
  tx: Tx,
  { sittingId, id, start, isPrivate, stop = false, ...typed }: NoteInput,
  { now }: Moment,
): Promise<void> {
  const text = checked(noteTextField, typed.text).trim();
  if (text === '') {
    await tx.deleteFrom('notes').where('id', '=', id).execute();
    return;
  }

  const sitting = await requireSitting(tx, sittingId);
  const note = sitting.notes.find(saved => saved.id === id) ?? {
    id,
    start,
    end: null,
    segmentId: segmentAt(sitting, start).id,
  };
  const end =
    note.end ?? (stop || sitting.end !== null ? Math.max(note.start, sitting.end ?? now) : null);
  await tx
    .replaceInto('notes')
    .values(toNoteRow(sitting, { ...note, text, isPrivate, end }))
    .execute();
}
