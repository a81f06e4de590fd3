import { groupBy } from '../collections';
import { Money, type Cents } from '../money/money';
import { figureFor, type PresetFigures, type YearFigure } from '../month/threshold';
import type { Paycheck } from '../paychecks/paycheck';
import { paidTotals, type PaidTotals } from '../paychecks/split';
import {
  holds,
  monthOf,
  monthRange,
  monthsThrough,
  yearOf,
  type DayRange,
  type Month,
} from '../time/calendar';
import type { Instant } from '../time/instant';
import { grossOf, priceWork, secondsOf, type Work } from '../work/pricing';
import type { Stint } from '../work/slices';
import { coverOf } from './cover';

export const EIGHTY_HOURS = 80 * 3600;

/** What the record holds for some whole months. They can be judged at any moment without SQL. */
export interface TrialSource {
  range: DayRange;
  /** Over the range, and the whole period of each paycheck. */
  work: Work<Stint>;
  paychecks: Paycheck[];
  figures: PresetFigures;
}

interface MonthFacts extends PaidTotals {
  month: Month;
  /** The trial work amount. It is another year's when the app has none for this one. */
  figure: YearFigure;
  /** Paychecks by period, plus `fromClock`. */
  earnings: Cents;
  /** The clock's figure for days that no paycheck covers. */
  fromClock: Cents;
  /** Whether some of those days lie in the period of a paycheck that is taken for a bonus. */
  hasExtraPay: boolean;
  /** The clock's figure for days whose only paycheck is far from it. */
  inDoubt: Cents;
  /** The clock's figure for every day. Like `paid`, it only warns. */
  worked: Cents;
  selfEmployedSeconds: number;
  /** For clients not yet marked as employer or customer. */
  unmarkedSeconds: number;
}

/** Why a month may count. */
export type Reason = 'earnings' | 'hours' | 'unmarked-hours';
/** Why a month that has no such reason still deserves a look. */
export type Doubt = 'no-amount' | 'pay-date' | 'days-worked' | 'missing-paycheck';

export interface TrialMonth extends MonthFacts {
  reasons: Reason[];
  doubts: Doubt[];
}

function judge(facts: MonthFacts): TrialMonth {
  const { month, figure, earnings, selfEmployedSeconds } = facts;
  const amount = Money.of(figure.amount).cents();
  const reasons: Reason[] = [];
  if (earnings > amount) reasons.push('earnings');
  if (selfEmployedSeconds > EIGHTY_HOURS) reasons.push('hours');
  else if (selfEmployedSeconds + facts.unmarkedSeconds > EIGHTY_HOURS)
    reasons.push('unmarked-hours');

  const doubts: Doubt[] = [];
  if (reasons.length === 0) {
    // The amounts rise, so being under a later year's proves nothing.
    if (figure.year > yearOf(month) && earnings > 0) doubts.push('no-amount');
    if (facts.paid > amount) doubts.push('pay-date');
    if (facts.worked > amount) doubts.push('days-worked');
    if (earnings + facts.inDoubt > amount) doubts.push('missing-paycheck');
  }
  return { ...facts, reasons, doubts };
}

/** Prices the work once, to judge any of the source's months. */
function assess(
  { work, paychecks, figures }: TrialSource,
  now: Instant,
): { monthsWorked: Month[]; estimate: (month: Month) => TrialMonth } {
  const priced = priceWork(work, now, { asIfStopped: true });
  const covers = coverOf(priced, paychecks);
  const kinds = new Map(work.clients.map(({ id, kind }) => [id, kind]));
  const workIn = groupBy(priced, ({ piece }) => monthOf(piece.day));

  const estimate = (month: Month): TrialMonth => {
    const worked = workIn.get(month) ?? [];
    const byCover = groupBy(worked, entry => covers.get(entry) ?? 'none');
    const byKind = groupBy(worked, ({ piece }) => kinds.get(piece.clientId));
    const pay = paidTotals(paychecks, monthRange(month));
    const uncovered = [...(byCover.get('none') ?? []), ...(byCover.get('extra') ?? [])];
    const fromClock = grossOf(uncovered).cents();
    return judge({
      ...pay,
      month,
      figure: figureFor(figures, 'trial-work', yearOf(month)),
      earnings: pay.byPeriod + fromClock,
      fromClock,
      hasExtraPay: byCover.has('extra'),
      inDoubt: grossOf(byCover.get('doubtful') ?? []).cents(),
      worked: grossOf(worked).cents(),
      selfEmployedSeconds: secondsOf(byKind.get('self-employed') ?? []),
      unmarkedSeconds: secondsOf(byKind.get(null) ?? []),
    });
  };
  return { monthsWorked: [...workIn.keys()], estimate };
}

export function trialMonth(source: TrialSource, month: Month, now: Instant): TrialMonth {
  return assess(source, now).estimate(month);
}

/** The source's months that hold any work or pay, earliest first. */
export function trialMonths(source: TrialSource, now: Instant): TrialMonth[] {
  const { monthsWorked, estimate } = assess(source, now);
  const monthsPaid = source.paychecks.flatMap(({ payDate, periodStart, periodEnd }) => [
    monthOf(payDate),
    ...monthsThrough(monthOf(periodStart), monthOf(periodEnd)),
  ]);
  return [...new Set([...monthsWorked, ...monthsPaid])]
    .filter(month => holds(source.range, `${month}-01`))
    .sort()
    .map(estimate);
}
