import { groupBy, sumBy } from '../collections';
import type { Cents } from '../money/money';
import { holds } from '../time/calendar';
import type { Instant } from '../time/instant';
import { grossOf, priceWork, secondsOf } from '../work/pricing';
import type { WorkAndPay } from './earnings';
import { periodOf, type Paycheck } from './paycheck';

export type ComparedPaycheck = Omit<Paycheck, 'payDate' | 'net'>;

/** What the timesheet holds for a paycheck's client and period. */
export interface AgainstClock {
  seconds: number;
  estimate: Cents;
  /** The gross of the client's other paychecks for the very same period, such as a correction. */
  otherPay: Cents;
  /** All pay for the period, less the estimate. */
  difference: Cents;
}

/** Prices the work once, to compare any number of paychecks with it. */
export function againstClock(
  { work, paychecks }: WorkAndPay,
  now: Instant,
): (paycheck: ComparedPaycheck) => AgainstClock {
  const workOf = groupBy(priceWork(work, now), ({ piece }) => piece.clientId);
  const keyOf = (paycheck: ComparedPaycheck): string =>
    `${paycheck.clientId} ${paycheck.periodStart} ${paycheck.periodEnd}`;
  const samePeriod = groupBy(paychecks, keyOf);

  return paycheck => {
    const period = periodOf(paycheck);
    const priced = workOf.get(paycheck.clientId)?.filter(({ piece }) => holds(period, piece.day));
    const estimate = grossOf(priced ?? []).cents();
    const otherPay = sumBy(samePeriod.get(keyOf(paycheck)) ?? [], ({ id, gross }) =>
      id === paycheck.id ? 0 : gross,
    );
    const difference = paycheck.gross + otherPay - estimate;
    return { seconds: secondsOf(priced ?? []), estimate, otherPay, difference };
  };
}
