import { formatCents, formatShortAmount } from '../money/format';
import type { Cents } from '../money/money';
import type { Watch } from '../month/figures';
import { centsOf, nearMark } from '../month/threshold';
import type { Instant } from '../time/instant';
import { countMonthAt, overByPay, type MonthCount } from './earnings';
import { WAY_NAMES, WAYS, type Way } from './threeWays';

const WITH_PAY = 'with your paychecks';

const wayWords = (way: Way): string => WAY_NAMES[way].toLowerCase();

/** What paychecks add to the clock's figure, which uses up a Social Security amount sooner. */
export function payAboveClock({ threshold }: Watch, { aboveClock }: MonthCount): Cents {
  return threshold.preset ? Math.max(0, aboveClock) : 0;
}

/** How paychecks stand against the amount, where that is worse than the clock shows. */
export interface PayStanding {
  state: 'over' | 'near';
  /** How far from the amount, on either side. */
  gap: Cents;
  /** Such as "by pay date". */
  way: string;
}

export function payStanding(watch: Watch, now: Instant): PayStanding | null {
  if (watch.paychecks.length === 0) return null;
  const count = countMonthAt(watch, now);
  const amount = centsOf(watch.threshold);
  const over = overByPay(count, amount);
  if (over) {
    const way = over === 'earnings' ? WITH_PAY : wayWords(over);
    return { state: 'over', gap: count[over] - amount, way };
  }
  const isNear = payAboveClock(watch, count) > 0 && count.earnings >= nearMark(amount);
  return isNear ? { state: 'near', gap: amount - count.earnings, way: WITH_PAY } : null;
}

/** Words for a month that is over the amount counted one way, and not counted another. */
export function payWarning(watch: Watch, now: Instant): { title: string; message: string } | null {
  if (watch.paychecks.length === 0) return null;
  const count = countMonthAt(watch, now);
  const amount = centsOf(watch.threshold);
  const lead = `Over ${formatShortAmount(watch.threshold.amount)}`;
  const over = WAYS.filter(way => count[way] > amount);
  const rest = WAYS.filter(way => count[way] <= amount);
  if (rest.length === 0) return null;

  const isOnlyOverTogether = count.earnings > amount && over.every(way => way === 'paid');
  const together = `Paychecks for this month’s days, plus work that no paycheck covers yet, come to ${formatCents(count.earnings)}.`;
  if (over.length === 0)
    return isOnlyOverTogether ? { title: `${lead} ${WITH_PAY}`, message: together } : null;

  const totals = over.map(way => `${formatCents(count[way])} ${wayWords(way)}`).join(' and ');
  const unpaid =
    over.includes('worked') && count.fromClock > 0
      ? `, but ${formatCents(count.fromClock)} of its work has no paycheck yet`
      : '';
  const notOver = `It is not over ${rest.map(wayWords).join(' or ')}${unpaid}.`;
  return {
    title: `${lead} ${over.map(wayWords).join(' and ')}`,
    message: `The month comes to ${totals}. ${isOnlyOverTogether ? together : notOver}`,
  };
}
