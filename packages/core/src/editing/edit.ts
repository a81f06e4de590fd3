import type { Id } from '../id';
import { rateField } from '../money/typed';
import { checked } from '../text';
import type { Occasion } from '../time/entered';
import type { Instant, Span } from '../time/instant';
import type { Sitting } from '../work/sitting';
import { putNote, removeNote, type NoteEntry } from './noteEdits';
import { insertBreak, removePart, setPartTask, setPartTimes, splitPart } from './partEdits';
import { setTimes } from './times';

/** One change to a sitting. A task or break is known by the instant at which it begins. */
export type Edit =
  | ({ kind: 'times' } & Span)
  | ({ kind: 'part'; partStart: Instant; taskName?: string } & Span)
  | { kind: 'split'; partStart: Instant; start: Instant; taskName: string }
  | { kind: 'addBreak'; start: Instant; end: Instant }
  | { kind: 'removeBreak' | 'removeTask'; partStart: Instant }
  | { kind: 'rate'; hourly: string | null }
  | { kind: 'note'; note: NoteEntry }
  | { kind: 'removeNote'; noteId: Id };

/** `taskId` is the task that the edit names, if it names one. */
export function applyEdit(sitting: Sitting, edit: Edit, taskId: Id | null, at: Occasion): Sitting {
  switch (edit.kind) {
    case 'times':
      return setTimes(sitting, edit, at.now);
    case 'part': {
      const renamed = taskId === null ? sitting : setPartTask(sitting, edit.partStart, taskId);
      return setPartTimes(renamed, edit.partStart, edit, at);
    }
    case 'split':
      if (taskId === null) throw new Error('A split needs a task');
      return splitPart(sitting, edit.partStart, edit.start, taskId, at.now);
    case 'addBreak':
      return insertBreak(sitting, edit, at);
    case 'removeBreak':
    case 'removeTask':
      return removePart(sitting, edit.partStart, at.now);
    case 'rate':
      return { ...sitting, ownRate: edit.hourly === null ? null : checked(rateField, edit.hourly) };
    case 'note':
      return putNote(sitting, edit.note, at.now);
    case 'removeNote':
      return removeNote(sitting, edit.noteId);
  }
}

/** `counterparts` gives the new client's task for each of the sitting's. */
export function withClient(
  sitting: Sitting,
  clientId: Id,
  counterparts: ReadonlyMap<Id, Id>,
): Sitting {
  const segments = sitting.segments.map(segment => ({
    ...segment,
    taskId: counterparts.get(segment.taskId) ?? segment.taskId,
  }));
  return { ...sitting, clientId, segments };
}
