import type { Id } from '../id';
import type { Instant, Moment, Span } from '../time/instant';
import { beginSitting, shifted, stopNow } from '../work/clock';
import type { Segment, Sitting } from '../work/sitting';
import { isSameSpan, placeSpan, retimed, stampsOf, timesFor, wholeMinute } from './stamps';

/** What is left of the segments inside `bounds`. */
export function clipped(segments: readonly Segment[], bounds: Span): Segment[] {
  return segments
    .map(segment => ({
      ...segment,
      start: Math.max(segment.start, bounds.start),
      end: bounds.end === null ? segment.end : Math.min(segment.end ?? Infinity, bounds.end),
    }))
    .filter(({ start, end }) => end === null || start < end);
}

/**
 * Stretches or trims the first and last tasks, and leaves the rest where it is. Times that are
 * wholly elsewhere, as on another day, take the tasks, breaks and notes along.
 */
export function setTimes(sitting: Sitting, entered: Span, now: Instant): Sitting {
  const times = timesFor(sitting, entered);
  if (isSameSpan(times, sitting)) return sitting;
  const isElsewhere =
    times.start !== sitting.start &&
    times.end !== sitting.end &&
    (wholeMinute(times.start) >= wholeMinute(sitting.end ?? Infinity) ||
      (times.end ?? Infinity) <= sitting.start);
  const moved = isElsewhere
    ? shifted(sitting, wholeMinute(times.start) - wholeMinute(sitting.start))
    : sitting;

  const bounds = placeSpan(times, isElsewhere ? [] : stampsOf(sitting.segments), now);
  const stretched = moved.segments.map((segment, index, { length }) => ({
    ...segment,
    start: index === 0 ? bounds.start : segment.start,
    end: index === length - 1 ? (bounds.end ?? segment.end) : segment.end,
  }));
  const changed = retimed(moved, clipped(stretched, bounds), now);
  if (!isElsewhere) return changed;
  // A note from a part that was trimmed off must not be carried into the future.
  const notes = changed.notes.map(note => ({
    ...note,
    start: Math.min(note.start, now),
    end: Math.min(note.end ?? now, now),
  }));
  return { ...changed, notes, byHand: true };
}

/** A finished sitting for work that the clock never saw. */
export function sittingByHand(clientId: Id, taskId: Id, times: Span, at: Moment): Sitting {
  const empty = stopNow(beginSitting(clientId, taskId, { ...at, now: times.start }), times.start);
  return setTimes(empty, placeSpan(timesFor(empty, times), [], at.now), at.now);
}
