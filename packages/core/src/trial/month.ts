import { groupBy } from '../collections';
import { Money } from '../money/money';
import { figureFor, type PresetFigures, type YearFigure } from '../month/threshold';
import { countMonth, type MonthCount, type WorkAndPay } from '../paychecks/earnings';
import { holds, monthOf, monthRange, monthsThrough, yearOf, type Month } from '../time/calendar';
import type { Instant } from '../time/instant';
import { priceWork } from '../work/pricing';
import { EIGHTY_HOURS, secondsFor } from './hours';

/** What the record holds for some whole months. They can be judged at any moment without SQL. */
export interface TrialSource extends WorkAndPay {
  figures: PresetFigures;
}

/** Only `earnings` can make a month count. `paid` and `worked` warn. */
interface MonthFacts extends MonthCount {
  month: Month;
  /** The trial work amount. It is another year's when the app has none for this one. */
  figure: YearFigure;
  selfEmployedSeconds: number;
  /** For clients not yet marked as employer or customer. */
  unmarkedSeconds: number;
}

/** Why a month may count. */
export type Reason = 'earnings' | 'hours' | 'unmarked-hours';
/** Why a month that has no such reason still deserves a look. */
export type Doubt = 'no-amount' | 'pay-date' | 'days-worked';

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
  }
  return { ...facts, reasons, doubts };
}

/** Prices the work once, to judge any of the source's months. */
function assess(
  { work, paychecks, figures }: TrialSource,
  now: Instant,
): { monthsWorked: Month[]; estimate: (month: Month) => TrialMonth } {
  const priced = priceWork(work, now, { asIfStopped: true });
  const workIn = groupBy(priced, ({ piece }) => monthOf(piece.day));

  const estimate = (month: Month): TrialMonth => {
    const worked = workIn.get(month) ?? [];
    return judge({
      ...countMonth(worked, paychecks, monthRange(month)),
      month,
      figure: figureFor(figures, 'trial-work', yearOf(month)),
      selfEmployedSeconds: secondsFor('self-employed', worked, work.clients),
      unmarkedSeconds: secondsFor(null, worked, work.clients),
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
    .filter(month => holds(source.work.range, `${month}-01`))
    .sort()
    .map(estimate);
}
