import type { Id } from '../id';
import type { Cents, DecimalText } from '../money/money';
import {
  addDays,
  dayRange,
  daysOf,
  holds,
  inForce,
  type Day,
  type DayRange,
} from '../time/calendar';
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

/** What makes the running sitting's pay differ from its time at its rate. */
export function runningExtras(
  work: Work<Stint>,
  now: Instant,
): { overtimeRate: DecimalText | null; centsIfStopped: Cents | null } {
  const own = priceWork(work, now, { asIfStopped: true }).filter(
    ({ piece }) => piece.sittingId === work.running?.id,
  );
  const client = work.clients.find(({ id }) => id === work.running?.clientId);
  const isRounded = own.some(
    ({ piece }) => inForce(client?.payRules ?? [], piece.day)?.incrementMinutes,
  );
  return {
    overtimeRate: own.find(entry => entry.overtimeSeconds > 0)?.overtimeRate ?? null,
    centsIfStopped: isRounded ? grossOf(own).cents() : null,
  };
}

/** A length to the minute, so that what shows it is redrawn once a minute. */
export function toMinute(seconds: number): number {
  return Math.round(seconds / 60) * 60;
}

export function lastSevenDays(
  work: Work<Stint>,
  now: Instant,
  today: Day,
): { day: Day; seconds: number }[] {
  const priced = priceWork(work, now);
  return daysOf(dayRange(addDays(today, -6), today)).map(day => ({
    day,
    seconds: toMinute(secondsOf(priced.filter(({ piece }) => piece.day === day))),
  }));
}
