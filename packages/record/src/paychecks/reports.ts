import type { Id } from '@wagelight/core/id';
import { formatPlainCents } from '@wagelight/core/money/format';
import {
  reportDetailsSchema,
  type KeptReport,
  type ReportDetails,
} from '@wagelight/core/paychecks/reported';
import { Refusal } from '@wagelight/core/refusal';
import { checked } from '@wagelight/core/text';
import { monthOf, type Day, type Month } from '@wagelight/core/time/calendar';
import type { Occasion } from '@wagelight/core/time/entered';
import { formatMonth } from '@wagelight/core/time/format';
import { todayAt } from '@wagelight/core/time/zone';
import { forgetRuleDone, noticeRuleDone } from '../measures/noticeRuleDone';
import type { Tx } from '../sql/database';
import { insertRows } from '../sql/insertRows';
import { readReport } from './readReports';

const RULE = 'report-wages';

function checkedDetails(input: ReportDetails, firstMonth: Month, at: Occasion): ReportDetails {
  const details = checked(reportDetailsSchema, input);
  if (details.reportedOn > todayAt(at))
    throw new Refusal('That day has not come yet. Choose today or earlier.', 'reportedOn');
  if (monthOf(details.reportedOn) < firstMonth) {
    throw new Refusal(
      `That is before ${formatMonth(firstMonth)} began. Check the date and the months.`,
      'reportedOn',
    );
  }
  return details;
}

/** A mistaken entry must not go on quieting the reminder to report. */
async function forgetUnlessReported(tx: Tx, day: Day): Promise<void> {
  const other = await tx
    .selectFrom('reports')
    .select('id')
    .where('reportedOn', '=', day)
    .executeTakeFirst();
  if (!other) await forgetRuleDone(tx, { ruleId: RULE, day });
}

/** Logs that wages were reported, and keeps the report. No command changes what is kept. */
export async function logReport(
  tx: Tx,
  { kept: { months, ...kept }, ...input }: ReportDetails & { kept: KeptReport },
  at: Occasion,
): Promise<void> {
  const details = checkedDetails(input, kept.firstMonth, at);
  await insertRows(tx, 'reports', [{ ...kept, ...details }]);
  await insertRows(
    tx,
    'reportedMonths',
    months.map(month => ({
      ...month,
      reportId: kept.id,
      worked: formatPlainCents(month.worked),
      paid: formatPlainCents(month.paid),
      byPeriod: formatPlainCents(month.byPeriod),
    })),
  );
  await noticeRuleDone(tx, { ruleId: RULE, day: details.reportedOn }, at);
}

export async function editReportDetails(
  tx: Tx,
  { id, ...input }: ReportDetails & { id: Id },
  at: Occasion,
): Promise<void> {
  const report = await readReport(tx, id);
  if (!report) throw new Refusal('That report has been deleted.');
  const details = checkedDetails(input, report.firstMonth, at);
  await tx.updateTable('reports').set(details).where('id', '=', id).execute();
  if (details.reportedOn === report.reportedOn) return;
  await forgetUnlessReported(tx, report.reportedOn);
  await noticeRuleDone(tx, { ruleId: RULE, day: details.reportedOn }, at);
}

export async function deleteReport(tx: Tx, id: Id): Promise<void> {
  const report = await readReport(tx, id);
  if (!report) return;
  await tx.deleteFrom('reports').where('id', '=', id).execute();
  await forgetUnlessReported(tx, report.reportedOn);
}
