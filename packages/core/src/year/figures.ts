import { groupBy, sumBy } from '../collections';
import type { Cents } from '../money/money';
import { centsOf, thresholdIn, type Threshold, type ThresholdHistory } from '../month/threshold';
import {
  countMonth,
  overByPay,
  type MonthCount,
  type PayCount,
  type WorkAndPay,
} from '../paychecks/earnings';
import { monthOf, monthRange, monthsThrough, type DayRange, type Month } from '../time/calendar';
import type { Instant } from '../time/instant';
import { grossOf, priceWork, secondsOf } from '../work/pricing';

/** What the record holds for a year. It can be totaled at any moment without SQL. */
export interface YearSource extends WorkAndPay {
  year: number;
  history: ThresholdHistory;
}

/** Gross by day worked against the amount, unless it is only paychecks that take the month over. */
export type Side = 'under' | 'reached' | 'over' | PayCount;

export interface YearMonth {
  month: Month;
  /** To the minute. */
  seconds: number;
  gross: Cents;
  threshold: Threshold | null;
  amount: Cents | null;
  side: Side | null;
}

export interface YearFigures {
  months: YearMonth[];
  seconds: number;
  gross: Cents;
  /** The largest gross or amount: what a bar of full length stands for. */
  scale: Cents;
}

export function yearRange(year: number): DayRange {
  return monthRange(`${year}-01`, `${year}-12`);
}

function sideOf(gross: Cents, amount: Cents, count: () => MonthCount): Side {
  if (gross > amount) return 'over';
  return overByPay(count(), amount) ?? (gross === amount ? 'reached' : 'under');
}

/** Each month is rounded as the Month tab rounds it, and the totals are the sums of those rows. */
export function yearFigures(
  { year, work, paychecks, history }: YearSource,
  now: Instant,
): YearFigures {
  const workIn = groupBy(priceWork(work, now), ({ piece }) => monthOf(piece.day));
  const months = monthsThrough(`${year}-01`, `${year}-12`).map((month): YearMonth => {
    const priced = workIn.get(month) ?? [];
    const gross = grossOf(priced).cents();
    const count = (): MonthCount => countMonth(priced, paychecks, monthRange(month));
    const threshold = thresholdIn(history, month);
    const amount = threshold && centsOf(threshold);
    return {
      month,
      seconds: Math.round(secondsOf(priced) / 60) * 60,
      gross,
      threshold,
      amount,
      side: amount === null ? null : sideOf(gross, amount, count),
    };
  });
  return {
    months,
    seconds: sumBy(months, ({ seconds }) => seconds),
    gross: sumBy(months, ({ gross }) => gross),
    scale: Math.max(1, ...months.map(({ gross, amount }) => Math.max(gross, amount ?? 0))),
  };
}
