import { sumBy } from '../collections';
import { speakDuration } from '../time/format';
import type { Instant } from '../time/instant';
import { workedSeconds, type Sitting } from '../work/sitting';

const UNMENTIONED_SECONDS = 5 * 60;

/** Undoing a change that stopped or started a clock also changes all the time since. */
export function undoWarning(
  changed: readonly Record<'before' | 'after', Sitting | null>[],
  changedAt: Instant,
  now: Instant,
): string | null {
  const workedSince = (sitting: Sitting | null): number =>
    sitting ? workedSeconds(sitting, now) - workedSeconds(sitting, changedAt) : 0;
  const shifts = changed.map(({ before, after }) => workedSince(before) - workedSince(after));
  const gained = sumBy(shifts, shift => Math.max(0, shift));
  const lost = sumBy(shifts, shift => Math.max(0, -shift));
  const seconds = Math.max(gained, lost);
  if (seconds <= UNMENTIONED_SECONDS) return null;

  const since = `the ${speakDuration(seconds)} since then`;
  if (lost === 0)
    return `The clock will run as if it never stopped, so ${since} will count as work.`;
  if (gained === 0)
    return `The clock will be back on its break, so ${since} will not count as work.`;
  return `The first clock will run as if it never stopped, so ${since} will go to that client instead.`;
}
