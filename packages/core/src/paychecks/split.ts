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

function periodDaysBefore(period: PayPeriod, day: Day): number {
  if (day <= period.periodStart) return 0;
  return day > period.periodEnd ? periodDays(period) : daysBetween(period.periodStart, day);
}

/** How many of a period's days fall in a range. */
export function periodDaysIn(period: PayPeriod, { from, until }: DayRange): number {
  if (period.periodEnd < from) return 0;
  return periodDaysBefore(period, until) - periodDaysBefore(period, from);
}

/**
 * The share of a paycheck's gross that falls on a range's calendar days. It is the step between
 * rounded running totals, so the parts add up to the paycheck however its period is cut.
 */
export function partIn(paycheck: PayPeriod & { gross: Cents }, range: DayRange): Cents {
  const before = (day: Day): Cents =>
    Math.round((paycheck.gross * periodDaysBefore(paycheck, day)) / periodDays(paycheck));
  return before(range.until) - before(range.from);
}

export function paidTotals(paychecks: readonly Paycheck[], range: DayRange): PaidTotals {
  return {
    paid: sumBy(paychecks, ({ payDate, gross }) => (holds(range, payDate) ? gross : 0)),
    byPeriod: sumBy(paychecks, paycheck => partIn(paycheck, range)),
  };
}
