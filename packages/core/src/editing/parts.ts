import type { Id } from '../id';
import { Refusal } from '../refusal';
import type { Instant, Span } from '../time/instant';
import type { Sitting } from '../work/sitting';

/** A stretch of a sitting: one of its segments, or a break. */
export interface Part extends Span {
  /** The segment's, or for a break that of the segment before it. */
  id: Id;
  /** Null for a break. */
  taskId: Id | null;
}

/** The whole sitting in order, with no gaps. */
export function partsOf({ segments, end }: Sitting): Part[] {
  return segments.flatMap((segment, index): Part[] => {
    const resumed = segments[index + 1]?.start ?? end;
    return segment.end === null || segment.end === resumed
      ? [segment]
      : [segment, { id: segment.id, taskId: null, start: segment.end, end: resumed }];
  });
}

/** The part that begins at `start`, and those on either side. */
export function partAt(
  sitting: Sitting,
  start: Instant,
): { previous: Part | undefined; part: Part; next: Part | undefined } {
  const parts = partsOf(sitting);
  const index = parts.findIndex(part => part.start === start);
  const part = parts[index];
  if (!part) throw new Refusal('This sitting has changed. Close this and try again.');
  return { previous: parts[index - 1], part, next: parts[index + 1] };
}
