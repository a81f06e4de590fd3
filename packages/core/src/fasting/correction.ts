import { z } from 'zod';
import { enteredInstant, type Occasion } from '../time/entered';
import { MINUTE, type Instant } from '../time/instant';
import { wallTimeOf, type WallTime } from '../time/zone';
import { fastState, goalTime, typedGoalField, type Fast } from './fast';

export const correctionForm = z.object({
  goalHours: typedGoalField,
  start: z.custom<WallTime>(),
  isGoing: z.boolean(),
  end: z.custom<WallTime>(),
});

function shownTimes(fast: Fast, openedAt: Instant): Record<'start' | 'end', Instant> {
  return { start: fast.start, end: fast.end ?? Math.min(openedAt, goalTime(fast)) };
}

export function correctionOf(fast: Fast, openedAt: Instant): z.input<typeof correctionForm> {
  const { start, end } = shownTimes(fast, openedAt);
  return {
    goalHours: String(fast.goalHours),
    start: wallTimeOf(start, fast.zone),
    // With the phone's clock set back, End opens the form to ask for the real times.
    isGoing: fastState(fast, openedAt) === 'active' && openedAt >= fast.start,
    end: wallTimeOf(end, fast.zone),
  };
}

/** The fast as the form now describes it. `opened` is when the form was first shown. */
export function correctedFast(
  fast: Fast,
  { goalHours, isGoing, ...times }: z.output<typeof correctionForm>,
  opened: Pick<Occasion, 'now' | 'hourStyle'>,
): Fast {
  const shown = shownTimes(fast, opened.now);
  const entered = (field: 'start' | 'end'): Instant =>
    enteredInstant(times[field], {
      zone: fast.zone,
      hourStyle: opened.hourStyle,
      previous: shown[field],
      field,
    });
  const going = { ...fast, goalHours, start: entered('start'), end: null };
  if (isGoing) return going;

  // The form shows no seconds, so the minute of the goal means the goal itself.
  const end = entered('end');
  const goal = goalTime(going);
  const meansGoal = end !== fast.end && end === goal - (goal % MINUTE) && goal <= opened.now;
  return { ...going, end: meansGoal ? goal : end };
}
