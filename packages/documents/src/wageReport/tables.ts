import { sumBy } from '@wagelight/core/collections';
import { formatAmount, formatCents } from '@wagelight/core/money/format';
import { periodDays, periodOf, type Paycheck } from '@wagelight/core/paychecks/paycheck';
import { partIn, periodDaysIn } from '@wagelight/core/paychecks/split';
import type { WageClient } from '@wagelight/core/paychecks/wageReport';
import { monthRange, type Month } from '@wagelight/core/time/calendar';
import { formatDate, formatDay, formatMonth, formatRange } from '@wagelight/core/time/format';
import type { Figures } from '@wagelight/core/work/figures';
import { DETAIL_SEPARATOR, type PaperTable, type Row } from '../paper/paper';
import { formatHours } from '../paper/wording';

const KINDS = { employee: ' (employer)', 'self-employed': ' (self-employment)' };

function emptyTable(title: string, label: string): PaperTable {
  return { title, headings: [], rows: [{ kind: 'item', label, details: [], cells: [] }] };
}

function totalRow(cells: string[]): Row {
  return { kind: 'subtotal', label: 'Total', details: [], cells };
}

function daysTable({ days, figures }: WageClient): PaperTable {
  const title = 'Wages by day worked';
  if (days.length === 0) return emptyTable(title, 'No time was recorded.');

  const columns: [string, 'worked' | 'overtime' | 'billed'][] = [['Hours', 'worked']];
  if (figures.overtime.seconds > 0) columns.push(['Overtime', 'overtime']);
  if (figures.billed.seconds > figures.worked.seconds) columns.push(['Billed', 'billed']);
  const cells = (row: Figures, rate: string): string[] => [
    ...columns.map(([, kind]) => formatHours(row[kind])),
    rate,
    formatCents(row.cents ?? 0),
  ];

  const rows = days.map((row): Row => ({
    kind: 'item',
    label: formatDay(row.day),
    details: [],
    cells: cells(row.figures, formatAmount(row.rate)),
  }));
  rows.push(totalRow(cells(figures, '')));

  const overtimeRates = new Set(days.flatMap(({ overtimeRate }) => overtimeRate ?? []));
  if (overtimeRates.size > 0) {
    const label = `Hours include overtime, paid at ${Array.from(overtimeRates, formatAmount).join(' or ')}.`;
    rows.push({ kind: 'note', label, details: [], cells: [] });
  }
  return { title, headings: [...columns.map(([heading]) => heading), 'Rate', 'Amount'], rows };
}

function paycheckRow(paycheck: Paycheck, cells: string[]): Row {
  const details = [`For ${formatRange(periodOf(paycheck))}`];
  return { kind: 'item', label: `Paid ${formatDate(paycheck.payDate)}`, details, cells };
}

function payDateTable({ received, paid }: WageClient): PaperTable {
  const title = 'Paychecks by pay date';
  if (received.length === 0) return emptyTable(title, 'No paycheck was logged.');
  return {
    title,
    headings: ['Gross', 'Net'],
    rows: [
      ...received.map(each => paycheckRow(each, [each.gross, each.net].map(formatCents))),
      totalRow([paid, sumBy(received, ({ net }) => net)].map(formatCents)),
    ],
  };
}

function periodTable({ covering, byPeriod }: WageClient, month: Month): PaperTable {
  const range = monthRange(month);
  return {
    title: 'Split by pay period',
    headings: ['Days', 'Gross'],
    rows: [
      ...covering.map(each =>
        paycheckRow(each, [
          `${periodDaysIn(each, range)} of ${periodDays(each)}`,
          formatCents(partIn(each, range)),
        ]),
      ),
      totalRow(['', formatCents(byPeriod)]),
    ],
  };
}

/** One client's month: the days worked, and beside them the paychecks. */
export function clientTables(client: WageClient, month: Month): PaperTable[] {
  const caption = `${formatMonth(month)}${DETAIL_SEPARATOR}${client.name}${client.kind ? KINDS[client.kind] : ''}`;
  const tables = [daysTable(client), payDateTable(client)];
  if (client.covering.length > 0) tables.push(periodTable(client, month));
  return tables.map(table => ({ caption, ...table }));
}
