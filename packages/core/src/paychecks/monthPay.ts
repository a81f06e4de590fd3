import type { Id } from '../id';
import type { Cents } from '../money/money';
import { centsOf, type Threshold } from '../month/threshold';
import type { Instant } from '../time/instant';
import { grossOf, priceWork } from '../work/pricing';
import type { ExtraPaycheck } from './extraPaycheck';
import { outdatedReport, type LoggedReport, type MonthAsReported } from './reported';
import { paidTotals } from './split';
import { WAYS, waysOverAlone, type ThreeWays, type Way } from './threeWays';
import { buildWageReport, type WageSource } from './wageReport';

export type ClientExtraPaycheck = ExtraPaycheck & { clientId: Id; clientName: string };
export type MonthReport = LoggedReport & MonthAsReported;

/** What the record holds about one month's pay. */
export interface MonthPay {
  source: WageSource;
  threshold: Threshold | null;
  /** Whether the user follows a Social Security preset or, as on SSI, logs reports without one. */
  isOnBenefits: boolean;
  extraPaychecks: ClientExtraPaycheck[];
  /** Latest first. */
  reports: MonthReport[];
}

export interface MonthThreeWays {
  totals: ThreeWays;
  /** Empty unless the totals fall on different sides of the threshold. */
  over: Way[];
}

/** For one client, or with null for all. */
function totalsOf({ work, paychecks }: WageSource, now: Instant, only: Id | null): ThreeWays {
  const counts = ({ clientId }: { clientId: Id }): boolean => only === null || clientId === only;
  return {
    worked: grossOf(priceWork(work, now).filter(({ piece }) => counts(piece))).cents(),
    ...paidTotals(paychecks.filter(counts), work.range),
  };
}

/** Null while no paycheck counts toward the month, when two of the ways would say nothing. */
export function monthThreeWays(
  { source, threshold }: MonthPay,
  now: Instant,
): MonthThreeWays | null {
  if (source.paychecks.length === 0) return null;
  const totals = totalsOf(source, now, null);
  return {
    totals,
    over: threshold ? waysOverAlone(totals, centsOf(threshold)) : [],
  };
}

export interface ChangeSinceReport {
  report: LoggedReport;
  /** Empty when rows changed and the totals did not. */
  totals: { way: Way; reported: Cents; present: Cents }[];
}

export function changeSinceReport(
  { source, reports }: MonthPay,
  now: Instant,
): ChangeSinceReport | null {
  const month = reports.length > 0 && buildWageReport(source, now).months[0];
  const report = month && outdatedReport(reports, month);
  if (!report) return null;

  const present = totalsOf(source, now, report.clientId);
  const totals = WAYS.filter(way => report[way] !== present[way]).map(way => ({
    way,
    reported: report[way],
    present: present[way],
  }));
  return { report, totals };
}
