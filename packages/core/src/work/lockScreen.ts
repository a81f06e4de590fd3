import { SECOND, type Instant } from '../time/instant';
import { breakStart, lastSegment, workedSeconds, type Sitting } from './sitting';

/** The system draws the time by itself, from a stamp moved later by the sitting's breaks. */
export function lockScreenTimes(sitting: Sitting): {
  countsFrom: Instant;
  heldSeconds: number | null;
} {
  const onBreakSince = breakStart(sitting);
  const stamp = onBreakSince ?? lastSegment(sitting).start;
  const seconds = workedSeconds(sitting, stamp);
  return {
    countsFrom: stamp - seconds * SECOND,
    heldSeconds: onBreakSince === null ? null : seconds,
  };
}
