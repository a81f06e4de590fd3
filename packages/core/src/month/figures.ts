import { groupBy } from '../collections';
import type { Id } from '../id';
import { Exact, Money, type Cents } from '../money/money';
import type { Paycheck } from '../paychecks/paycheck';
import { daysOf, type Month } from '../time/calendar';
import type { Moment } from '../time/instant';
import { todayAt } from '../time/zone';
import { rowFigures } from '../work/figures';
import { grossOf, priceWork, secondsOf, type Priced, type Work } from '../work/pricing';
import { totalOf, type Outgoing, type OutgoingKind } from './outgoings';
import { standingOf, type Standing } from './standing';
import { centsOf, type Threshold } from './threshold';

/** A month's work and pay for all clients, and the amount that they are held against. */
export interface Watch {
  work: Work;
  paychecks: Paycheck[];
  threshold: Threshold;
}

/** What the record holds for a month. It can be totaled at any moment without SQL. */
export interface MonthSource {
  month: Month;
  work: Work;
  threshold: Threshold | null;
  outgoings: Record<OutgoingKind, Outgoing[]>;
}

export interface Progress {
  gross: Cents;
  amount: Cents;
  /** How far gross is from the amount, on either side. */
  gap: Cents;
  standing: Standing;
}

export interface ClientShare {
  id: Id;
  name: string;
  /** To the minute. Shares add up to the month's printed totals. */
  seconds: number;
  gross: Cents;
}

export interface MonthFigures {
  seconds: number;
  gross: Cents;
  takeHome: Cents;
  remaining: Cents;
  progress: Progress | null;
  byClient: ClientShare[];
  /** Gross at the end of each day so far. */
  climb: Cents[];
}

function progressWith(
  priced: Priced[],
  gross: Cents,
  watch: Omit<Watch, 'paychecks'>,
  at: Moment,
): Progress {
  const amount = centsOf(watch.threshold);
  const standing = standingOf({ priced, gross }, amount, watch.work.range, todayAt(at));
  return { gross, amount, gap: Math.abs(amount - gross), standing };
}

export function progressOf(watch: Watch, at: Moment): Progress {
  const priced = priceWork(watch.work, at.now);
  return progressWith(priced, grossOf(priced).cents(), watch, at);
}

function sharesOf(priced: Priced[], { clients }: Work): ClientShare[] {
  const byClient = groupBy(priced, ({ piece }) => piece.clientId);
  const figuresOf = rowFigures(true);
  return clients.flatMap(({ id, name }) => {
    const own = byClient.get(id);
    if (!own) return [];
    const { worked, cents } = figuresOf(own);
    return { id, name, seconds: worked.minutes * 60, gross: cents ?? 0 };
  });
}

function climbOf(priced: Priced[], { range }: Work, at: Moment): Cents[] {
  const byDay = groupBy(priced, ({ piece }) => piece.day);
  // Work in a zone further east can carry tomorrow's date.
  const last = [...byDay.keys()].reduce((a, b) => (a > b ? a : b), todayAt(at));
  let gross = Money.zero;
  let cents = 0;
  return daysOf(range)
    .filter(day => day <= last)
    .map(day => {
      const worked = byDay.get(day);
      if (worked) {
        gross = gross.plus(grossOf(worked));
        cents = gross.cents();
      }
      return cents;
    });
}

export function monthFigures(
  { work, threshold, outgoings }: MonthSource,
  at: Moment,
): MonthFigures {
  const priced = priceWork(work, at.now);
  const exactGross = grossOf(priced);
  const gross = exactGross.cents();
  // The forms refuse more than 100%, but a restored copy has not been through them.
  const deducted = Exact.min(100, totalOf(outgoings.deduction));
  const takeHome = exactGross.times(new Exact(100).minus(deducted).div(100));
  return {
    seconds: secondsOf(priced),
    gross,
    takeHome: takeHome.cents(),
    remaining: takeHome.minus(Money.of(totalOf(outgoings.cost))).cents(),
    progress: threshold && progressWith(priced, gross, { work, threshold }, at),
    byClient: sharesOf(priced, work),
    climb: climbOf(priced, work, at),
  };
}
