import { spanSeconds, toInstant } from '@wagelight/core/time/instant';
import type { LockScreenDisplay } from '@wagelight/mobile/src/services/lockScreen';

/** What the system's timer text reads. It counts without the app's help. */
export function secondsShown({ countsFrom, heldSeconds }: LockScreenDisplay, now: number): number {
  return heldSeconds ?? spanSeconds({ start: countsFrom, end: null }, toInstant(now));
}
