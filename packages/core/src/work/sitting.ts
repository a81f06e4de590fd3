import { sumBy } from '../collections';
import type { Id } from '../id';
import type { DecimalText } from '../money/money';
import { textField } from '../text';
import { spanSeconds, type Instant, type Span, type Zone } from '../time/instant';

/** Unbroken work on one task. */
export interface Segment extends Span {
  id: Id;
  taskId: Id;
}

export interface Note extends Span {
  id: Id;
  segmentId: Id;
  text: string;
  isPrivate: boolean;
}

/** One spell of work for one client. A gap between its segments is an unpaid break. */
export interface Sitting extends Span {
  id: Id;
  clientId: Id;
  /** Where it began. Its days and clock times stay in this zone. */
  zone: Zone;
  /** Overrides the client's rate. */
  ownRate: DecimalText | null;
  /** Its times were added or changed by hand. */
  byHand: boolean;
  /** In order, and never empty. */
  segments: Segment[];
  notes: Note[];
}

const NOTE_LIMIT = 2000;
export const noteTextField = textField(NOTE_LIMIT);

export function lastSegment(sitting: Pick<Sitting, 'segments'>): Segment {
  const segment = sitting.segments.at(-1);
  if (!segment) throw new Error('A sitting has no segment');
  return segment;
}

/** The segment under way at `instant`, or the one before if that falls in a break. */
export function segmentAt(sitting: Pick<Sitting, 'segments'>, instant: Instant): Segment {
  return lastSegment({
    segments: sitting.segments.filter((segment, index) => index === 0 || segment.start <= instant),
  });
}

/** When the break that a running sitting is on began. Null while working, and once stopped. */
export function breakStart(sitting: Sitting): Instant | null {
  return sitting.end === null ? lastSegment(sitting).end : null;
}

/** Time on the clock, without breaks. */
export function workedSeconds(sitting: Sitting, now: Instant): number {
  return sumBy(sitting.segments, segment => spanSeconds(segment, now));
}

/**
 * The sitting with other segments. Its start and end follow them, and a note whose segment has
 * gone moves to the one now under it, so that no note is ever lost.
 */
export function withSegments(sitting: Sitting, proposed: readonly Segment[]): Sitting {
  const withTime = proposed.filter(segment => segment.end !== segment.start);
  const segments = withTime.length > 0 ? withTime : proposed.slice(-1);
  const kept = new Set(segments.map(segment => segment.id));
  return {
    ...sitting,
    segments,
    start: segments[0]?.start ?? sitting.start,
    end: sitting.end === null ? null : lastSegment({ segments }).end,
    notes: sitting.notes.map(note =>
      kept.has(note.segmentId)
        ? note
        : { ...note, segmentId: segmentAt({ segments }, note.start).id },
    ),
  };
}

/** Whether the segments run in order from the sitting's start to its end, and hold every note. */
export function isWellFormed({ start, end, segments, notes }: Sitting): boolean {
  const inOrder = segments.every(
    (segment, index) =>
      (segment.end ?? Infinity) >= segment.start &&
      (segment.end ?? Infinity) <= (segments[index + 1]?.start ?? Infinity),
  );
  return (
    inOrder &&
    segments[0]?.start === start &&
    (end === null || segments.at(-1)?.end === end) &&
    notes.every(note => segments.some(segment => segment.id === note.segmentId))
  );
}

/** For a sitting cut short by hand: a note under way at its new end ends there too. */
export function notesCutAt(notes: readonly Note[], end: Instant): Note[] {
  return notes.map(note =>
    note.start <= end && (note.end ?? Infinity) > end ? { ...note, end } : note,
  );
}
