import { groupBy } from '../collections';
import type { Day } from '../time/calendar';
import type { Instant, Span, Zone } from '../time/instant';
import { turnsAfter, type Schedule } from './schedule';

/** One time that a rule's action was done. */
export interface Completion {
  /** The user said so, or the app saw it. */
  how: 'tapped' | 'seen';
  day: Day;
  at: Instant;
  zone: Zone;
}

/** A `duplicate` is the second of a tap and a sighting on one day. */
export type Verdict = 'unprompted' | 'prompted' | 'duplicate';

/** A stretch of time in which a reminder was on, with one schedule. */
export interface ReminderSpan extends Span {
  schedule: Schedule;
}

function wasPrompted(
  { at, zone }: Completion,
  previous: Completion | undefined,
  { start, end, schedule }: ReminderSpan,
): boolean {
  const from = Math.max(start, previous?.at ?? start);
  const until = Math.min(at, end ?? at);
  if (from >= until) return false;
  const [first] = turnsAfter(schedule, { now: from, zone });
  return first !== undefined && first.at <= until;
}

/**
 * A completion is unprompted if no reminder has come due since the one before it.
 * Give them oldest first, and in whole days.
 */
export function judge<Done extends Completion>(
  completions: readonly Done[],
  spans: readonly ReminderSpan[],
): { completion: Done; verdict: Verdict }[] {
  const duplicates = new Set(
    [...groupBy(completions, ({ day }) => day).values()].map(([first, ...rest]) =>
      first.how === 'seen' ? rest[0] : rest.find(({ how }) => how === 'seen'),
    ),
  );
  return completions.map((completion, index) => {
    if (duplicates.has(completion)) return { completion, verdict: 'duplicate' };
    const isPrompted = spans.some(span => wasPrompted(completion, completions[index - 1], span));
    return { completion, verdict: isPrompted ? 'prompted' : 'unprompted' };
  });
}
