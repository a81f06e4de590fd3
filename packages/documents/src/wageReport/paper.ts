import { groupBy } from '@wagelight/core/collections';
import { ESTIMATE_FOOTER, formatCents } from '@wagelight/core/money/format';
import { formatMonths } from '@wagelight/core/paychecks/scope';
import { threeWaysOf, WAY_NAMES, WAYS } from '@wagelight/core/paychecks/threeWays';
import { sumTotals, type WageReport, type WageTotals } from '@wagelight/core/paychecks/wageReport';
import { monthOf } from '@wagelight/core/time/calendar';
import type { Occasion } from '@wagelight/core/time/entered';
import { formatMonth } from '@wagelight/core/time/format';
import { todayAt } from '@wagelight/core/time/zone';
import type { Fact, Paper, PaperTable, Row } from '../paper/paper';
import {
  EXACT_TIMES_REMARK,
  formatHours,
  INCREMENT_REMARK,
  ROUNDING_REMARK,
  whoAndWhen,
} from '../paper/wording';
import { clientTables } from './tables';

const THREE_WAYS =
  'The three amounts count gross pay in different ways, so they are not to be added together. ' +
  'By day worked is estimated from the timesheet. By pay date counts each logged paycheck when it was paid. ' +
  'By pay period splits each paycheck over the calendar days that it covers.';

function totalFacts(totals: WageTotals): Fact[] {
  const cents = threeWaysOf(totals);
  return [
    { label: 'Hours', value: formatHours(totals.figures.worked) },
    ...WAYS.map(way => ({ label: WAY_NAMES[way], value: formatCents(cents[way]) })),
  ];
}

function summary(title: string, lines: [string, WageTotals][], total: WageTotals): PaperTable {
  const row = (kind: Row['kind'], label: string, totals: WageTotals): Row => ({
    kind,
    label,
    details: [],
    cells: totalFacts(totals).map(({ value }) => value),
  });
  return {
    title,
    headings: totalFacts(total).map(({ label }) => label),
    rows: [...lines.map(line => row('item', ...line)), row('total', 'Total', total)],
  };
}

/** A summary of one line would only repeat the totals above it. */
function summaries(report: WageReport): PaperTable[] {
  const clients = groupBy(
    report.months.flatMap(month => month.clients),
    ({ name }) => name,
  );
  const lines: Record<string, [string, WageTotals][]> = {
    'Totals by month': report.months.map(month => [formatMonth(month.month), month]),
    'Totals by client': Array.from(clients, ([name, months]) => [name, sumTotals(months)]),
  };
  return Object.entries(lines)
    .filter(([, { length }]) => length > 1)
    .map(([title, each]) => summary(title, each, report));
}

function notices({ months, scope, isRunning }: WageReport, at: Occasion): string[] {
  if (months.every(({ clients }) => clients.length === 0))
    return ['No time was recorded and no paycheck was logged for this period.'];
  return [
    THREE_WAYS,
    months.some(({ hasUncoveredWork }) => hasUncoveredWork) &&
      'No paycheck was logged for some of the days worked. Pay for those days is only in the amount by day worked.',
    scope.lastMonth >= monthOf(todayAt(at)) &&
      `${formatMonth(scope.lastMonth)} had not ended when this report was prepared.`,
    isRunning &&
      'The clock was still running. Time is counted up to when this report was prepared.',
  ].filter(notice => notice !== false);
}

/** What a wage report says, on screen and as a PDF. */
export function wageReportPaper(report: WageReport, at: Occasion): Paper {
  const { worked, billed } = report.figures;
  return {
    title: 'Wage report',
    period: formatMonths(report.scope),
    facts: whoAndWhen(report.workerName, report.clientName ?? 'All clients', at),
    totals: totalFacts(report),
    notices: notices(report, at),
    tables: [
      ...summaries(report),
      ...report.months.flatMap(({ month, clients }) =>
        clients.flatMap(client => clientTables(client, month)),
      ),
    ],
    remarks: [
      'The worker kept this record. It does not replace pay stubs.',
      ...(worked.seconds > 0 ? [ROUNDING_REMARK, EXACT_TIMES_REMARK] : []),
      ...(billed.seconds > worked.seconds ? [INCREMENT_REMARK] : []),
    ],
    signatures: [['Worker’s signature', 'Date']],
    footer: ESTIMATE_FOOTER,
  };
}
