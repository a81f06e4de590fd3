import type { Id } from '../id';
import type { Cents } from '../money/money';
import { addDays, dayRange, daysOf, holds, type Day, type DayRange } from '../time/calendar';
import type { Instant } from '../time/instant';
import { grossOf, priceWork, secondsOf, type Work } from '../work/pricing';
import type { Stint } from '../work/slices';

export interface Totals {
  seconds: number;
  cents: Cents;
}

/** The last seven days and the rest of this week, whichever day it starts on. */
export function aroundToday(today: Day): DayRange {
  return dayRange(addDays(today, -6), addDays(today, 6));
}

function totalsWhere(
  work: Work<Stint>,
  now: Instant,
  isCounted: (piece: Stint) => boolean,
): Totals {
  const priced = priceWork(work, now).filter(({ piece }) => isCounted(piece));
  return { seconds: secondsOf(priced), cents: grossOf(priced).cents() };
}

/** For all clients, or one. */
export function totalsIn(work: Work<Stint>, now: Instant, range: DayRange, clientId?: Id): Totals {
  return totalsWhere(
    work,
    now,
    piece => holds(range, piece.day) && piece.clientId === (clientId ?? piece.clientId),
  );
}

export function runningTotals(work: Work<Stint>, now: Instant): Totals {
  return totalsWhere(work, now, piece => piece.sittingId === work.running?.id);
}

/** Time on each day, to the minute, so that a chart is redrawn once a minute. */
export function lastSevenDays(
  work: Work<Stint>,
  now: Instant,
  today: Day,
): { day: Day; seconds: number }[] {
  const priced = priceWork(work, now);
  return daysOf(dayRange(addDays(today, -6), today)).map(day => ({
    day,
    seconds: Math.round(secondsOf(priced.filter(({ piece }) => piece.day === day)) / 60) * 60,
  }));
}
