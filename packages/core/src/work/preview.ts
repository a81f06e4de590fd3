import { wholeMinute } from '../editing/stamps';
import { daysBetween } from '../time/calendar';
import type { Instant } from '../time/instant';
import { dayOf } from '../time/zone';
import type { Work } from './pricing';

const MOST_DAYS_BY_THE_SECOND = 31;

/**
 * The instant that a timesheet on screen is counted up to. It stands still when no clock can
 * change the sheet, and moves by the minute for one that is too long to build each second.
 */
export function previewedAt({ range, running }: Work, now: Instant): Instant {
  if (!running || dayOf(running.start, running.zone) >= range.until) return 0;
  return daysBetween(range.from, range.until) > MOST_DAYS_BY_THE_SECOND ? wholeMinute(now) : now;
}
