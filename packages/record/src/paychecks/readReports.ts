import type { Id } from '@wagelight/core/id';
import { Money } from '@wagelight/core/money/money';
import type { MonthReport } from '@wagelight/core/paychecks/monthPay';
import type { LoggedReport, ReportWithCopy } from '@wagelight/core/paychecks/reported';
import type { Month } from '@wagelight/core/time/calendar';
import type { SelectQueryBuilder } from 'kysely';
import type { Db, Tables } from '../sql/database';
import { prepared, type Slots } from '../sql/prepared';

/** Without their copies, which are large. */
function latestFirst(db: Db): SelectQueryBuilder<Tables, 'reports', LoggedReport> {
  return db
    .selectFrom('reports')
    .select(['id', 'firstMonth', 'lastMonth', 'clientId', 'clientName'])
    .select(['reportedOn', 'method', 'recipient', 'receipt'])
    .orderBy('reportedOn', 'desc')
    .orderBy('id', 'desc');
}

const selectLatest = prepared((db, slot: Slots<{ limit: number }>) =>
  latestFirst(db).limit(slot.limit),
);
const selectOfMonth = prepared((db, slot: Slots<{ month: Month }>) =>
  latestFirst(db)
    .innerJoin('reportedMonths', 'reportId', 'id')
    .select(['month', 'worked', 'paid', 'byPeriod', 'lines'])
    .where('month', '=', slot.month),
);

export function readReports(db: Db, limit: number): Promise<LoggedReport[]> {
  return selectLatest(db, { limit });
}

export async function readMonthReports(db: Db, month: Month): Promise<MonthReport[]> {
  return (await selectOfMonth(db, { month })).map(row => ({
    ...row,
    worked: Money.of(row.worked).cents(),
    paid: Money.of(row.paid).cents(),
    byPeriod: Money.of(row.byPeriod).cents(),
  }));
}

/** Null if there is no such report. */
export async function readReport(db: Db, id: Id): Promise<ReportWithCopy | null> {
  const report = await db.selectFrom('reports').selectAll().where('id', '=', id).executeTakeFirst();
  return report ?? null;
}
