import type { Id } from '@wagelight/core/id';
import { Money } from '@wagelight/core/money/money';
import { LONGEST_PERIOD_DAYS, type Paycheck } from '@wagelight/core/paychecks/paycheck';
import type { Day, DayRange } from '@wagelight/core/time/calendar';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Db, Tables } from '../sql/database';
import { prepared, type Slots } from '../sql/prepared';

type PaycheckRow = Tables['paychecks'];

/** Three months of weekly pay: enough to show a rhythm. */
const RECENT_PAYCHECKS = 13;

function toPaycheck(row: PaycheckRow): Paycheck {
  return { ...row, gross: Money.of(row.gross).cents(), net: Money.of(row.net).cents() };
}

/** No period is over a year long, which bounds the scan of the index at both ends. */
function periodTouches({ from, until }: Slots<DayRange>): RawBuilder<boolean> {
  return sql`(periodEnd >= ${from} AND periodStart < ${until}
    AND periodEnd < date(${until}, ${`+${LONGEST_PERIOD_DAYS} days`}))`;
}

function paychecksWhere(
  db: Db,
  condition: RawBuilder<boolean>,
): SelectQueryBuilder<Tables, 'paychecks', PaycheckRow> {
  return (
    db
      .selectFrom('paychecks')
      .selectAll()
      .where(condition)
      // The plus keeps SQLite from walking every paycheck in order to save itself a sort.
      .orderBy(sql`+payDate`)
      .orderBy('id')
  );
}

const selectTouching = prepared((db, slot: Slots<DayRange>) =>
  paychecksWhere(db, periodTouches(slot)),
);
const selectCounted = prepared((db, slot: Slots<DayRange>) =>
  paychecksWhere(
    db,
    sql`${periodTouches(slot)} OR (payDate >= ${slot.from} AND payDate < ${slot.until})`,
  ),
);

const selectPaidSince = prepared((db, slot: Slots<{ from: Day }>) =>
  paychecksWhere(db, sql`payDate >= ${slot.from}`),
);
const selectRecent = prepared((db, slot: Slots<{ clientId: Id }>) =>
  db
    .selectFrom('paychecks')
    .selectAll()
    .where('clientId', '=', slot.clientId)
    .orderBy('payDate', 'desc')
    .orderBy('id', 'desc')
    .limit(RECENT_PAYCHECKS),
);

/** The paychecks whose period has a day in the range, by pay date. */
export async function readPaychecksTouching(db: Db, range: DayRange): Promise<Paycheck[]> {
  return (await selectTouching(db, range)).map(toPaycheck);
}

/** The same, and also those paid in the range for another period. */
export async function readPaychecksCounted(db: Db, range: DayRange): Promise<Paycheck[]> {
  return (await selectCounted(db, range)).map(toPaycheck);
}

export async function readPaychecksSince(db: Db, from: Day): Promise<Paycheck[]> {
  return (await selectPaidSince(db, { from })).map(toPaycheck);
}

/** A client's last few paychecks, latest first. */
export async function readRecentPaychecks(db: Db, clientId: Id): Promise<Paycheck[]> {
  return (await selectRecent(db, { clientId })).map(toPaycheck);
}
