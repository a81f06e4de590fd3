import { sumBy } from '../collections';
import type { Cents } from '../money/money';
import { daysBetween, holds, type Day, type DayRange } from '../time/calendar';
import { periodDays, type Paycheck, type PayPeriod } from './paycheck';

export interface PaidTotals {
  /** Gross pay by pay date. */
  paid: Cents;
  /** Gross pay split over the calendar days of each pay period. */
  byPeriod: Cents;
}

/**
 * The share of a paycheck's gross that falls on a range's calendar days. It is the step between
 * rounded running totals, so the parts add up to the paycheck however its period is cut.
 */
export function partIn(paycheck: PayPeriod & { gross: Cents }, range: DayRange): Cents {
  const days = periodDays(paycheck);
  const before = (day: Day): Cents => {
    const elapsed = Math.max(0, Math.min(days, daysBetween(paycheck.periodStart, day)));
    return Math.round((paycheck.gross * elapsed) / days);
  };
  return before(range.until) - before(range.from);
}

export function paidTotals(paychecks: readonly Paycheck[], range: DayRange): PaidTotals {
  return {
    paid: sumBy(paychecks, ({ payDate, gross }) => (holds(range, payDate) ? gross : 0)),
    byPeriod: sumBy(paychecks, paycheck => partIn(paycheck, range)),
  };
}
