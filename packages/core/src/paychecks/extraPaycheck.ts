import { groupBy } from '../collections';
import { addDays, daysBetween, monthOf, weekdayOf, type Day, type Month } from '../time/calendar';
import { periodDays, type PayDates } from './paycheck';

/** Every two weeks or every week, and how many pay dates an ordinary month then has. */
const RHYTHMS = [
  { step: 14, usual: 2 },
  { step: 7, usual: 4 },
];
const HOLIDAY_SHIFT_DAYS = 4;
/** Long enough for someone who logs a month's paychecks in the month after. */
const LAPSED_AFTER_DAYS = 62;

export interface ExtraPaycheck {
  month: Month;
  usual: number;
  /** Logged or expected, in order. */
  payDates: Day[];
}

/** Twice-monthly pay dates can also be 14 days apart, but their periods are not. */
function follows(later: PayDates, earlier: PayDates, step: number): boolean {
  const shift = Math.abs(daysBetween(earlier.payDate, later.payDate) - step);
  if (daysBetween(earlier.periodEnd, later.periodEnd) === step)
    return shift <= HOLIDAY_SHIFT_DAYS && periodDays(earlier) <= periodDays(later);
  return shift === 0 && periodDays(later) <= step && periodDays(earlier) <= step;
}

/** The unbroken run of paychecks that ends with `last`, latest first. */
function runUpTo(last: PayDates, recent: readonly PayDates[], step: number): PayDates[] {
  const run = [last];
  for (const earlier of recent) if (follows(run.at(-1) ?? last, earlier, step)) run.push(earlier);
  return run;
}

/** The run's latest pay date as it would have been, had no holiday moved it. */
function regularDate(run: readonly PayDates[], step: number): Day {
  const byWeekday = groupBy(run, ({ payDate }) => weekdayOf(payDate));
  const [typical] = [...byWeekday.values()].reduce((a, b) => (b.length > a.length ? b : a));
  return addDays(typical.payDate, step * run.indexOf(typical));
}

/**
 * Whether one client's regular pay dates fall three or five times in a month. `recent` is latest
 * first. It takes two paychecks in a row to show a rhythm.
 */
export function extraPaycheckIn(
  recent: readonly PayDates[],
  month: Month,
  today: Day,
): ExtraPaycheck | null {
  // The very latest may be a bonus.
  const [rhythm] = recent
    .slice(0, 2)
    .filter(last => daysBetween(last.payDate, today) <= LAPSED_AFTER_DAYS)
    .flatMap(last => RHYTHMS.map(each => ({ ...each, run: runUpTo(last, recent, each.step) })))
    .sort((a, b) => b.run.length - a.run.length);
  if (!rhythm || rhythm.run.length < 2) return null;

  const { run, step, usual } = rhythm;
  const dates = run.map(({ payDate }) => payDate).reverse();
  let next = addDays(regularDate(run, step), step);
  for (; monthOf(next) <= month; next = addDays(next, step)) dates.push(next);
  const payDates = dates.filter(day => monthOf(day) === month);
  return payDates.length > usual ? { month, usual, payDates } : null;
}
