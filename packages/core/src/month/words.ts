import { formatCents, formatShortAmount } from '../money/format';
import { addMonths, type Month } from '../time/calendar';
import type { Occasion } from '../time/entered';
import { formatDay, formatMonth, formatTimeOfDay } from '../time/format';
import type { Instant, Zone } from '../time/instant';
import { formatStamp } from '../time/relative';
import { dayOf } from '../time/zone';
import type { Progress } from './figures';
import type { TimeLeft } from './outlook';

/** A sentence that ends in a date or time, if it has one. */
export interface StandingWords {
  lead: string;
  when: string;
}

function stampWords(lead: string, instant: Instant, zone: Zone, at: Occasion): StandingWords {
  const isToday = dayOf(instant, zone) === dayOf(at.now, zone);
  return { lead: `${lead} ${isToday ? 'at ' : ''}`, when: formatStamp(instant, zone, at) };
}

export function standingWords({ standing, gap }: Progress, at: Occasion): StandingWords {
  switch (standing.state) {
    case 'under':
      return { lead: `The month ended ${formatCents(gap)} under it`, when: '' };
    case 'not-on-pace':
      return { lead: 'You are not on pace to reach it this month', when: '' };
    case 'projected':
      return {
        lead: 'At this pace you reach it ',
        when: standing.time
          ? `${formatDay(standing.on)}, ${formatTimeOfDay(standing.time, at.hourStyle)}`
          : `by the end of ${formatDay(standing.on)}`,
      };
    case 'reached':
      return stampWords('Reached, not over. You met it', standing.at, standing.zone, at);
    case 'over':
      return stampWords(
        `Over by ${formatCents(gap)}. You crossed it`,
        standing.at,
        standing.zone,
        at,
      );
  }
}

/** `duration` writes the hours, for the eye or for VoiceOver. */
export function timeLeftWords(
  { hourly, seconds, reachesAt, isOverIfStopped }: TimeLeft,
  at: Occasion,
  duration: (seconds: number) => string,
): string {
  if (isOverIfStopped) return 'Stopping now goes over, once your time is rounded up.';
  if (seconds === null) return 'At this rate, the month ends before you could go over.';

  const left = `${seconds === 0 ? 'No time' : duration(seconds)} left`;
  if (reachesAt === null) return `${left} at ${formatShortAmount(hourly)} an hour`;
  if (reachesAt <= at.now) return `${left}. Stopping now reaches it, once your time is rounded up.`;
  const { lead, when } = stampWords('Working on reaches it', reachesAt, at.zone, at);
  return `${left}. ${lead}${when}.`;
}

/** The months that a change made in `from` would cover, given the months of the other changes. */
export function reachOfChange(from: Month, changes: readonly Month[]): string {
  const next = changes.find(month => month > from);
  if (next === undefined) return `from ${formatMonth(from)} on`;
  const last = addMonths(next, -1);
  return last === from
    ? `in ${formatMonth(from)} only`
    : `from ${formatMonth(from)} through ${formatMonth(last)}`;
}
