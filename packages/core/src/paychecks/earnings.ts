import { groupBy } from '../collections';
import type { Cents } from '../money/money';
import type { DayRange } from '../time/calendar';
import type { Instant } from '../time/instant';
import { grossOf, priceWork, type Priced, type Work } from '../work/pricing';
import type { Stint } from '../work/slices';
import type { Paycheck } from './paycheck';
import { paidTotals, periodDaysIn, type PaidTotals } from './split';

/** The work in a range, and the paychecks that bear on it. */
export interface WorkAndPay {
  work: Work<Stint>;
  paychecks: Paycheck[];
}

/** A month's gross, in every way that it is counted. */
export interface MonthCount extends PaidTotals {
  /** By day worked. */
  worked: Cents;
  /** The clock's figure for a client's days that none of its paychecks covers. */
  fromClock: Cents;
  /** `byPeriod` plus `fromClock`, so that no dollar is in two months. Trial months go by it. */
  earnings: Cents;
  /** `byPeriod` less the clock's figure for the days that it stands for. */
  aboveClock: Cents;
}

const PAY_COUNTS = ['byPeriod', 'paid', 'earnings'] as const;
export type PayCount = (typeof PAY_COUNTS)[number];

export function isCovered({ clientId, day }: Stint, paychecks: readonly Paycheck[]): boolean {
  return paychecks.some(
    each => each.clientId === clientId && each.periodStart <= day && day <= each.periodEnd,
  );
}

/** `priced` is the month's work alone. `paychecks` may hold those of other months too. */
export function countMonth(
  priced: readonly Priced<Stint>[],
  paychecks: readonly Paycheck[],
  month: DayRange,
): MonthCount {
  const pay = paidTotals(paychecks, month);
  const covering = paychecks.filter(paycheck => periodDaysIn(paycheck, month) > 0);
  const byCover = groupBy(priced, ({ piece }) => isCovered(piece, covering));
  const covered = grossOf(byCover.get(true) ?? []);
  const uncovered = grossOf(byCover.get(false) ?? []);
  const fromClock = uncovered.cents();
  return {
    ...pay,
    worked: covered.plus(uncovered).cents(),
    fromClock,
    earnings: pay.byPeriod + fromClock,
    aboveClock: pay.byPeriod - covered.cents(),
  };
}

export function countMonthAt({ work, paychecks }: WorkAndPay, now: Instant): MonthCount {
  return countMonth(priceWork(work, now), paychecks, work.range);
}

/** A count that paychecks take over the amount, whatever the clock says. */
export function overByPay(count: MonthCount, amount: Cents): PayCount | undefined {
  return PAY_COUNTS.find(way => count[way] > amount);
}
