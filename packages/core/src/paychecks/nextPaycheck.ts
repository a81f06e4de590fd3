import {
  addDays,
  dayOfMonth,
  daysBetween,
  lastDayOf,
  monthOf,
  monthRange,
  type Day,
} from '../time/calendar';
import { periodDays, type PayDates, type PayPeriod } from './paycheck';

const FIRST_GUESS_DAYS = 14;

const monthEnd = (day: Day): Day => lastDayOf(monthRange(monthOf(day)));
const monthLength = (day: Day): number => dayOfMonth(monthEnd(day));

/** How often a period like this comes round: by the calendar, or every so many days. */
function cycleOf(period: PayPeriod): 'month' | 'half-month' | number {
  const { periodStart, periodEnd } = period;
  const days = periodDays(period);
  const first = dayOfMonth(periodStart);
  if ((first === 1 && days === 15) || (first === 16 && periodEnd === monthEnd(periodStart)))
    return 'half-month';
  if (days === monthLength(periodStart) && (days !== 28 || first === 1)) return 'month';
  // Monday to Friday comes round weekly.
  return days % 7 >= 5 ? Math.ceil(days / 7) * 7 : days;
}

function periodAfter(last: PayPeriod): PayPeriod {
  const cycle = cycleOf(last);
  if (typeof cycle === 'number') {
    return {
      periodStart: addDays(last.periodStart, cycle),
      periodEnd: addDays(last.periodEnd, cycle),
    };
  }
  const periodStart = addDays(last.periodEnd, 1);
  if (cycle === 'month')
    return { periodStart, periodEnd: addDays(periodStart, monthLength(periodStart) - 1) };
  const isFirstHalf = dayOfMonth(periodStart) === 1;
  return { periodStart, periodEnd: isFirstHalf ? addDays(periodStart, 14) : monthEnd(periodStart) };
}

/** The dates to offer for a client's next paycheck, from its recent ones, latest first. */
export function nextPayDates(recent: readonly PayDates[], today: Day): PayDates {
  const isUsual = (paycheck: PayDates): boolean =>
    recent.some(other => other !== paycheck && cycleOf(other) === cycleOf(paycheck));
  // The very latest may be a bonus.
  const last = recent.slice(0, 2).find(isUsual) ?? recent[0];
  if (!last)
    return { payDate: today, periodStart: addDays(today, 1 - FIRST_GUESS_DAYS), periodEnd: today };

  const period = periodAfter(last);
  const payDate = addDays(period.periodEnd, daysBetween(last.periodEnd, last.payDate));
  return { payDate, ...period };
}
