import type { Id } from '../id';
import type { Cents } from '../money/money';
import type { MonthSource } from '../month/figures';
import { centsOf } from '../month/threshold';
import type { Instant } from '../time/instant';
import { priceWork } from '../work/pricing';
import { countMonth, countMonthAt } from './earnings';
import type { ExtraPaycheck } from './extraPaycheck';
import type { Paycheck } from './paycheck';
import { outdatedReport, type LoggedReport, type MonthAsReported } from './reported';
import { WAYS, type ThreeWays, type Way } from './threeWays';
import { wageMonth } from './wageReport';

export type ClientExtraPaycheck = ExtraPaycheck & { clientId: Id; clientName: string };
export type MonthReport = LoggedReport & MonthAsReported;

/** A month, with what the record holds about its pay. */
export interface MonthPay extends MonthSource {
  /** Those dated in the month, or for any of its days. */
  paychecks: Paycheck[];
  isOnBenefits: boolean;
  extraPaychecks: ClientExtraPaycheck[];
  /** Latest first. */
  reports: MonthReport[];
}

export interface MonthThreeWays {
  totals: ThreeWays;
  /** Those above the threshold. Exactly the amount is not. */
  over: Way[];
}

/** Null while no paycheck counts toward the month, when two of the ways would say nothing. */
export function monthThreeWays(pay: MonthPay, now: Instant): MonthThreeWays | null {
  if (pay.paychecks.length === 0) return null;
  const totals = countMonthAt(pay, now);
  const amount = pay.threshold ? centsOf(pay.threshold) : Infinity;
  return { totals, over: WAYS.filter(way => totals[way] > amount) };
}

export interface ChangeSinceReport {
  report: LoggedReport;
  /** Empty when rows changed and the totals did not. */
  totals: { way: Way; reported: Cents; present: Cents }[];
}

export function changeSinceReport(pay: MonthPay, now: Instant): ChangeSinceReport | null {
  const { month, work, paychecks, reports } = pay;
  if (reports.length === 0) return null;
  const priced = priceWork(work, now);
  const report = outdatedReport(reports, wageMonth(pay, month, priced));
  if (!report) return null;

  const isReported = ({ clientId }: { clientId: Id }): boolean =>
    report.clientId === null || clientId === report.clientId;
  const present = countMonth(
    priced.filter(({ piece }) => isReported(piece)),
    paychecks.filter(isReported),
    work.range,
  );
  const totals = WAYS.filter(way => report[way] !== present[way]).map(way => ({
    way,
    reported: report[way],
    present: present[way],
  }));
  return { report, totals };
}
