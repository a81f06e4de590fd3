import { groupBy, sumBy } from '../collections';
import type { DecimalText } from '../money/money';
import {
  daysBetween,
  monthOf,
  monthRange,
  monthsThrough,
  type Day,
  type Month,
} from '../time/calendar';
import type { Instant } from '../time/instant';
import type { Client } from '../work/client';
import { rowFigures, sumFigures, type Figures } from '../work/figures';
import { priceWork, type Priced } from '../work/pricing';
import type { Stint } from '../work/slices';
import { isCovered, type WorkAndPay } from './earnings';
import type { Paycheck } from './paycheck';
import type { ReportScope } from './scope';
import { paidTotals, periodDaysIn, type PaidTotals } from './split';

/** What the record holds for a scope. */
export interface WageSource extends WorkAndPay {
  scope: ReportScope;
  /** Empty if not set. */
  workerName: string;
}

/** The same money three ways: `figures` is by day worked. */
export interface WageTotals extends PaidTotals {
  figures: Figures;
}

/** One day's work at one rate. */
export interface WageDay {
  day: Day;
  rate: DecimalText;
  /** Null if the row has no overtime. */
  overtimeRate: DecimalText | null;
  figures: Figures;
}

/** One client in one month. */
export interface WageClient extends WageTotals, Pick<Client, 'id' | 'name' | 'kind'> {
  days: WageDay[];
  /** The paychecks whose pay date is in the month. */
  received: Paycheck[];
  /** The paychecks whose period has days in the month. */
  covering: Paycheck[];
}

export interface WageMonth extends WageTotals {
  month: Month;
  /** Only those with work or pay in the month. */
  clients: WageClient[];
  /** Whether any day worked is outside the periods of its client's paychecks. */
  hasUncoveredWork: boolean;
}

/** The one tree behind the preview, the PDF and the copy that is kept. */
export interface WageReport extends WageTotals, Pick<WageSource, 'scope' | 'workerName'> {
  /** Null for all clients. */
  clientName: string | null;
  isRunning: boolean;
  months: WageMonth[];
}

export function sumTotals(rows: readonly WageTotals[]): WageTotals {
  return {
    figures: sumFigures(rows, true),
    paid: sumBy(rows, row => row.paid),
    byPeriod: sumBy(rows, row => row.byPeriod),
  };
}

export function wageMonth(source: WorkAndPay, month: Month, priced: Priced<Stint>[]): WageMonth {
  const range = monthRange(month);
  // Rounding starts afresh, so that a month has the same total in a report of any length.
  const nextFigures = rowFigures(true);
  const workOf = groupBy(priced, ({ piece }) => piece.clientId);
  const received = source.paychecks.filter(({ payDate }) => monthOf(payDate) === month);
  const covering = source.paychecks.filter(paycheck => periodDaysIn(paycheck, range) > 0);

  const toClient = ({ id, name, kind }: Client): WageClient => {
    const isOwn = ({ clientId }: Paycheck): boolean => clientId === id;
    const rows = groupBy(workOf.get(id) ?? [], ({ piece, rate }) => `${piece.day} ${rate}`);
    const days = [...rows.values()]
      .sort(([{ piece: a }], [{ piece: b }]) => daysBetween(b.day, a.day))
      .map(row => ({
        day: row[0].piece.day,
        rate: row[0].rate,
        overtimeRate: row.find(entry => entry.overtimeSeconds > 0)?.overtimeRate ?? null,
        figures: nextFigures(row),
      }));
    return {
      id,
      name,
      kind,
      days,
      received: received.filter(isOwn),
      covering: covering.filter(isOwn),
      figures: sumFigures(days, true),
      ...paidTotals([...new Set([...received, ...covering])].filter(isOwn), range),
    };
  };

  const clients = source.work.clients
    .map(toClient)
    .filter(client => client.days.length + client.received.length + client.covering.length > 0);
  const hasUncoveredWork = priced.some(({ piece }) => !isCovered(piece, covering));
  return { month, clients, hasUncoveredWork, ...sumTotals(clients) };
}

/** Month › client › days and paychecks, counted up to `now`. */
export function buildWageReport(source: WageSource, now: Instant): WageReport {
  const { scope, workerName, work } = source;
  const priced = priceWork(work, now);
  const workIn = groupBy(priced, ({ piece }) => monthOf(piece.day));
  const months = monthsThrough(scope.firstMonth, scope.lastMonth).map(month =>
    wageMonth(source, month, workIn.get(month) ?? []),
  );
  return {
    scope,
    workerName,
    clientName: work.clients.find(({ id }) => id === scope.clientId)?.name ?? null,
    isRunning: priced.some(({ piece }) => piece.sittingId === work.running?.id),
    months,
    ...sumTotals(months),
  };
}
