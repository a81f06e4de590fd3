import type { Id } from '../id';
import { Refusal } from '../refusal';
import { checked } from '../text';
import type { Instant } from '../time/instant';
import { noteTextField, segmentAt, type Note, type Sitting } from '../work/sitting';
import { placeTime, stampsOf, timesFor } from './stamps';

export type NoteEntry = Omit<Note, 'segmentId'>;

export function removeNote(sitting: Sitting, id: Id): Sitting {
  return { ...sitting, notes: sitting.notes.filter(note => note.id !== id) };
}

/** Adds a note, or replaces the one with its id. An empty one is dropped. */
export function putNote(sitting: Sitting, entry: NoteEntry, now: Instant): Sitting {
  const { id, isPrivate } = entry;
  const text = checked(noteTextField, entry.text).trim();
  const others = removeNote(sitting, id);
  if (text === '') return others;

  const saved = sitting.notes.find(note => note.id === id);
  const times = saved ? timesFor(saved, entry) : { ...entry, end: entry.end ?? sitting.end };
  const stamps = stampsOf([...(saved ? [saved] : []), ...sitting.segments]);
  const start = placeTime(times.start, stamps, now, 'start');
  const end = times.end === null ? null : placeTime(times.end, stamps, now, 'end');
  if (end !== null && end < start)
    throw new Refusal('Choose an end that is not before the start.', 'end');

  // Trimming a sitting can leave a note outside it, and that note can still be reworded.
  const isInPlace = start === saved?.start;
  if (!isInPlace && (start < sitting.start || start > (sitting.end ?? Infinity)))
    throw new Refusal('Choose a start during this sitting.', 'start');
  const segmentId = isInPlace ? saved.segmentId : segmentAt(sitting, start).id;
  return { ...sitting, notes: [...others.notes, { id, segmentId, text, start, end, isPrivate }] };
}
