import { z } from 'zod';
import type { Id } from '../id';
import { nameField, optionalNameField } from '../text';
import { dayField, type Month } from '../time/calendar';
import type { ReportScope } from './scope';
import { threeWaysOf, type ThreeWays } from './threeWays';
import type { WageClient, WageMonth } from './wageReport';

export const REPORT_METHODS = [
  'online',
  'app',
  'phone',
  'mail',
  'fax',
  'email',
  'in-person',
] as const;
export type ReportMethod = (typeof REPORT_METHODS)[number];

export const reportDetailsSchema = z.object({
  reportedOn: dayField,
  method: z.string().pipe(z.enum(REPORT_METHODS, 'Choose how you reported.')),
  recipient: nameField('Enter who you reported to.', 120),
  receipt: optionalNameField(),
});

/** When, how and to whom. These can be corrected later, as when a receipt comes by mail. */
export type ReportDetails = z.output<typeof reportDetailsSchema>;
export type ReportEntry = z.input<typeof reportDetailsSchema>;

/** What a report said of one month. */
export interface MonthAsReported extends ThreeWays {
  month: Month;
  /** A line for each row, in a stored form that must not change: see `linesOf`. */
  lines: string;
}

interface ReportSubject extends ReportScope {
  id: Id;
  /** As it was then. Null for all clients. */
  clientName: string | null;
}

/** A wage report as it stood at one moment. */
export interface KeptReport extends ReportSubject {
  /** The document's wording and figures, which only the documents package reads. */
  copy: string;
  months: MonthAsReported[];
}

export type LoggedReport = ReportSubject & ReportDetails;
export type ReportWithCopy = LoggedReport & Pick<KeptReport, 'copy'>;

/** Exact seconds and rates and no names, so that only a change to the work or the pay shows. */
function linesOf({ id, days, received, covering }: WageClient): string[] {
  return [
    ...days.map(({ day, rate, overtimeRate, figures: { worked, overtime, billed } }) => [
      day,
      rate,
      overtimeRate ?? '-',
      worked.seconds,
      overtime.seconds,
      billed.seconds,
    ]),
    ...Array.from(new Set([...received, ...covering]), paycheck => [
      paycheck.payDate,
      paycheck.periodStart,
      paycheck.periodEnd,
      paycheck.gross,
      paycheck.net,
    ]),
  ].map(values => [id, ...values].join(' '));
}

export function asReported(month: WageMonth): MonthAsReported {
  const lines = month.clients.flatMap(linesOf).sort().join('\n');
  return { month: month.month, ...threeWaysOf(month), lines };
}

/**
 * Of a month's reports, latest first, the first that no longer matches the record. Each client is
 * held to the latest report that covered it, so reporting a correction clears the warning.
 */
export function outdatedReport<Report extends Pick<ReportScope, 'clientId'> & { lines: string }>(
  reports: readonly Report[],
  present: WageMonth,
): Report | undefined {
  const answerable = (report: Report, lines: string): string =>
    lines
      .split('\n')
      .filter(
        line =>
          report ===
          reports.find(({ clientId }) => clientId === null || line.startsWith(`${clientId} `)),
      )
      .join('\n');
  const { lines } = asReported(present);
  return reports.find(report => answerable(report, report.lines) !== answerable(report, lines));
}
