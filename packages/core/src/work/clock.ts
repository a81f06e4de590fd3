import { newId, type Id } from '../id';
import { Refusal } from '../refusal';
import { HOUR, type Instant, type Moment, type Span } from '../time/instant';
import {
  breakStart,
  lastSegment,
  notesCutAt,
  withSegments,
  type Segment,
  type Sitting,
} from './sitting';

/** The times that the user gives in place of a tap on Stop. */
export interface ChosenTimes {
  /** Asked for only when the phone's clock has been set back. */
  start?: Instant;
  end: Instant;
}

/** How far past its last stamp a sitting may be said to end while the phone's clock is wrong. */
const BLIND_END_LIMIT = 48 * HOUR;
const BLIND_START_LIMIT = 7 * 24 * HOUR;

function lastStamp(sitting: Sitting): Instant {
  const segment = lastSegment(sitting);
  return segment.end ?? segment.start;
}

/** True when the phone shows a time before the sitting's last start, switch or break. */
export function isClockSetBack(sitting: Sitting, now: Instant): boolean {
  return now < lastStamp(sitting);
}

function closedAt(sitting: Sitting, now: Instant): Segment[] {
  if (isClockSetBack(sitting, now)) {
    throw new Refusal(
      'Your phone’s clock is earlier than this sitting. Tap Stop to enter the real times.',
    );
  }
  return sitting.segments.map(segment =>
    segment.end === null ? { ...segment, end: now } : segment,
  );
}

export function beginSitting(clientId: Id, taskId: Id, { now, zone }: Moment): Sitting {
  return {
    id: newId(),
    clientId,
    zone,
    start: now,
    end: null,
    ownRate: null,
    byHand: false,
    segments: [{ id: newId(), taskId, start: now, end: null }],
    notes: [],
  };
}

/** Switches task at a single instant, or ends a break. Repeating it changes nothing. */
export function workOn(sitting: Sitting, taskId: Id, now: Instant): Sitting {
  if (breakStart(sitting) === null && lastSegment(sitting).taskId === taskId) return sitting;
  return withSegments(sitting, [
    ...closedAt(sitting, now),
    { id: newId(), taskId, start: now, end: null },
  ]);
}

export function beginBreak(sitting: Sitting, now: Instant): Sitting {
  return withSegments(sitting, closedAt(sitting, now));
}

function stopped(sitting: Sitting, segments: Segment[], now: Instant): Sitting {
  const notes = sitting.notes.map(note => ({
    ...note,
    end: note.end ?? Math.max(note.start, now),
  }));
  return withSegments({ ...sitting, notes, end: lastSegment({ segments }).end }, segments);
}

/** During a break, the sitting ends where the break began. Open notes end now. */
export function stopNow(sitting: Sitting, now: Instant): Sitting {
  return stopped(sitting, closedAt(sitting, now), now);
}

export function shifted(sitting: Sitting, by: number): Sitting {
  const shift = <Timed extends Span>(span: Timed): Timed => ({
    ...span,
    start: span.start + by,
    end: span.end === null ? null : span.end + by,
  });
  return {
    ...shift(sitting),
    segments: sitting.segments.map(shift),
    notes: sitting.notes.map(shift),
  };
}

/** Stops at a chosen time, dropping the work after it. A chosen start moves every stamp alike. */
export function stopAt(
  running: Sitting,
  { start = running.start, end }: ChosenTimes,
  now: Instant,
): Sitting {
  const sitting = shifted(running, start - running.start);
  if (end <= start) throw new Refusal('Choose an end that is after the start.', 'end');
  if (isClockSetBack(running, now)) {
    // Either the phone was right then or it is right now, so anything far from both is a slip.
    if ([running.start, now].every(shown => Math.abs(start - shown) > BLIND_START_LIMIT))
      throw new Refusal('Choose a start within a week of what your phone showed.', 'start');
    if (end > lastStamp(sitting) + BLIND_END_LIMIT)
      throw new Refusal('Choose an end within two days of the start.', 'end');
  } else if (end > now) {
    throw new Refusal('That time has not come yet. Choose now or earlier.', 'end');
  }

  const segments = sitting.segments
    .filter(segment => segment.start < end)
    .map(segment => ({ ...segment, end: Math.min(segment.end ?? end, end) }));
  const byHand = running.byHand || start !== running.start || end !== (breakStart(running) ?? now);
  return stopped({ ...sitting, byHand, notes: notesCutAt(sitting.notes, end) }, segments, now);
}
