import { HOUR, type Instant } from '../time/instant';
import { breakStart, type Sitting } from '../work/sitting';

export const LONG_HOURS = 12;
const LONG = LONG_HOURS * HOUR;
const ASK_EVERY = 4 * HOUR;
/** The least time between an answer, or the start of a break, and the next question. */
const QUIET = 2 * HOUR;

/** When the time worked passes twelve hours. Null if a break has stopped it short of that. */
function overlongAt({ segments }: Sitting): Instant | null {
  let left = LONG;
  for (const { start, end } of segments) {
    if (end === null || end - start > left) return start + left;
    left -= end - start;
  }
  return null;
}

export function isOverlong(sitting: Sitting, now: Instant): boolean {
  return now >= (overlongAt(sitting) ?? Infinity);
}

/** When to ask about a running sitting, given that the user last saw to it at `seenAt`. */
export function nextQuestionAt(sitting: Sitting, seenAt: Instant): Instant {
  const first =
    overlongAt(sitting) ??
    Math.max(sitting.start + LONG, (breakStart(sitting) ?? sitting.start) + QUIET);
  if (seenAt < first) return first;
  // Fixed steps keep the app and its notifications agreed, though only the app knows the answer.
  return first + Math.ceil((seenAt + QUIET - first) / ASK_EVERY) * ASK_EVERY;
}

/** An answer from the future, left by a phone's wrong clock, does not count. */
export function isQuestionDue(sitting: Sitting, answeredAt: Instant, now: Instant): boolean {
  return now >= nextQuestionAt(sitting, answeredAt <= now ? answeredAt : 0);
}
