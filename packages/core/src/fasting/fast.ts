import { z } from 'zod';
import type { Id } from '../id';
import { numberField } from '../money/typed';
import { HOUR, spanSeconds, type Instant, type Span, type Zone } from '../time/instant';

/** With a null end, a fast runs until its goal and stops there. */
export interface Fast extends Span {
  id: Id;
  goalHours: number;
  zone: Zone;
}

export type FastState = 'active' | 'completed' | 'ended_early';

export const USUAL_GOAL = 16;
export const LONGEST_GOAL = 168;
const LONGEST_WITHOUT_CAUTION = 24;

const GOAL_RANGE = `whole hours from 1 to ${LONGEST_GOAL}`;

export const goalHoursField = z
  .number(`Enter ${GOAL_RANGE}.`)
  .refine(
    hours => Number.isInteger(hours) && hours >= 1 && hours <= LONGEST_GOAL,
    `Enter ${GOAL_RANGE}.`,
  );

export const typedGoalField = numberField({
  dressing: / ?(?:h|hrs?|hours?)$/g,
  example: GOAL_RANGE,
  decimals: 4,
  most: LONGEST_GOAL,
  tooLarge: `Enter ${GOAL_RANGE}.`,
})
  .transform(Number)
  .pipe(goalHoursField);

export function goalTime({ start, goalHours }: Pick<Fast, 'start' | 'goalHours'>): Instant {
  return start + goalHours * HOUR;
}

/** When the fast ended, or will if it is left alone. */
export function finishTime(fast: Fast): Instant {
  return fast.end ?? goalTime(fast);
}

export function fastState(fast: Fast, now: Instant): FastState {
  if ((fast.end ?? now) >= goalTime(fast)) return 'completed';
  return fast.end === null ? 'active' : 'ended_early';
}

export function activeFast(latest: Fast | null, now: Instant): Fast | null {
  return latest && fastState(latest, now) === 'active' ? latest : null;
}

export function fastedSeconds(fast: Fast, now: Instant): number {
  return spanSeconds(fast, Math.min(now, goalTime(fast)));
}

/** Whether the caution comes before this goal is set, or raised from `previousHours`. */
export function needsCaution(goalHours: number, previousHours = 0): boolean {
  return goalHours > Math.max(LONGEST_WITHOUT_CAUTION, previousHours);
}
