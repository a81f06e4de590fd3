import { groupBy } from '../collections';
import { daysBetween, type Day } from '../time/calendar';
import type { Instant, Span, Zone } from '../time/instant';
import { turnsAfter, turnsUpTo, type Schedule, type Turn } from './schedule';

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

/** Done in this last share of the wait, an action belongs to the coming turn, not the past one. */
const EARLY_SHARE = 1 / 4;

/** Whether doing the action on `day` took care of `turn`, early or late. */
export function settles(day: Day, turn: Turn, schedule: Schedule, zone: Zone): boolean {
  const [, before = turn] = turnsUpTo(schedule, { now: turn.at, zone });
  return daysBetween(day, turn.day) <= daysBetween(before.day, turn.day) * EARLY_SHARE;
}

function wasPrompted(
  { day, at, zone }: Completion,
  previous: Completion | undefined,
  { start, end, schedule }: ReminderSpan,
): boolean {
  const from = Math.max(start, previous?.at ?? start);
  const until = Math.min(at, end ?? at);
  if (from >= until) return false;
  const [first, second] = turnsAfter(schedule, { now: from, zone });
  if (!first || first.at > until) return false;
  if (!previous || !second || second.at <= until) return true;
  // A reminder is sent even when its turn was done early. It is no prompt for the next turn,
  // or the reminders of someone who is always early would never fade.
  return !(settles(previous.day, first, schedule, zone) && settles(day, second, schedule, zone));
}

/** Judges completions, given oldest first and in whole days, by what had come due before each. */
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
