import { newId, type Id } from '../id';
import { Refusal } from '../refusal';
import type { Occasion } from '../time/entered';
import type { Instant, Span } from '../time/instant';
import { formatStamp } from '../time/relative';
import type { Sitting } from '../work/sitting';
import { partAt, type Part } from './parts';
import { isSameSpan, placeSpan, placeTime, retimed, stampsOf, timesFor } from './stamps';
import { clipped } from './times';

const kindOf = (part: Part): string => (part.taskId === null ? 'break' : 'task');

/** Moves the edges of a task or break. The parts beside it give or take the difference. */
export function setPartTimes(
  sitting: Sitting,
  partStart: Instant,
  entered: Span,
  at: Occasion,
): Sitting {
  const { previous, part, next } = partAt(sitting, partStart);
  const times = timesFor(part, entered);
  if (isSameSpan(times, part)) return sitting;
  const { start, end } = placeSpan(times, stampsOf(sitting.segments), at.now);
  if (previous && start < previous.start) {
    throw new Refusal(
      `The ${kindOf(previous)} before this began at ${formatStamp(previous.start, sitting.zone, at)}. Choose that time or later.`,
      'start',
    );
  }
  if (next && next.end !== null && end !== null && end > next.end) {
    throw new Refusal(
      `The ${kindOf(next)} after this ended at ${formatStamp(next.end, sitting.zone, at)}. Choose that time or earlier.`,
      'end',
    );
  }
  const segments = sitting.segments.map(segment => {
    if (segment === previous) return { ...segment, end: start };
    if (segment === next) return { ...segment, start: end ?? segment.start };
    return segment === part ? { ...segment, start, end } : segment;
  });
  return retimed(sitting, segments, at.now);
}

export function setPartTask(sitting: Sitting, partStart: Instant, taskId: Id): Sitting {
  const { part } = partAt(sitting, partStart);
  return {
    ...sitting,
    segments: sitting.segments.map(each => (each === part ? { ...each, taskId } : each)),
  };
}

/** Gives the rest of a task, from `entered` on, to another. */
export function splitPart(
  sitting: Sitting,
  partStart: Instant,
  entered: Instant,
  taskId: Id,
  now: Instant,
): Sitting {
  const { part } = partAt(sitting, partStart);
  const cut = placeTime(entered, stampsOf([part]), now, 'start');
  if (cut <= part.start || cut >= (part.end ?? Infinity))
    throw new Refusal('Choose a time between this task’s start and its end.', 'start');
  const segments = sitting.segments.flatMap(segment =>
    segment === part
      ? [
          { ...segment, end: cut },
          { id: newId(), taskId, start: cut, end: segment.end },
        ]
      : [segment],
  );
  return retimed(sitting, segments, now);
}

export function insertBreak(
  sitting: Sitting,
  entered: { start: Instant; end: Instant },
  at: Occasion,
): Sitting {
  const { start, end } = placeSpan(entered, stampsOf(sitting.segments), at.now);
  const resumed = end ?? start;
  if (start <= sitting.start) {
    throw new Refusal(
      `This sitting began at ${formatStamp(sitting.start, sitting.zone, at)}. Start the break after that.`,
      'start',
    );
  }
  if (sitting.end !== null && resumed >= sitting.end) {
    throw new Refusal(
      `This sitting ended at ${formatStamp(sitting.end, sitting.zone, at)}. End the break before that.`,
      'end',
    );
  }
  const before = clipped(sitting.segments, { start: sitting.start, end: start });
  const after = clipped(sitting.segments, { start: resumed, end: null }).map(segment =>
    segment.id === before.at(-1)?.id ? { ...segment, id: newId() } : segment,
  );
  return retimed(sitting, [...before, ...after], at.now);
}

/** A task's time is no longer counted. A break's time goes to the task before it. */
export function removePart(sitting: Sitting, partStart: Instant, now: Instant): Sitting {
  const { previous, part, next } = partAt(sitting, partStart);
  const isBreak = part.taskId === null;
  const absorbed = isBreak && next && next.taskId === previous?.taskId ? next : part;
  const segments = sitting.segments
    .filter(segment => segment !== absorbed)
    .map(segment =>
      isBreak && segment === previous ? { ...segment, end: absorbed.end } : segment,
    );
  return retimed(sitting, segments, now);
}
