import { groupBy, sumBy } from '@wagelight/core/collections';
import type { Cents } from '@wagelight/core/money/money';
import type { WorkAndPay } from '@wagelight/core/paychecks/earnings';
import type { ClientExtraPaycheck } from '@wagelight/core/paychecks/monthPay';
import { periodOf, type Paycheck, type PayPeriod } from '@wagelight/core/paychecks/paycheck';
import { monthOf, type Day, type Month } from '@wagelight/core/time/calendar';
import { sql } from 'kysely';
import type { Db } from '../sql/database';
import { prepared, type Slots } from '../sql/prepared';
import { readWorkTotals } from '../work/readWork';
import { readExtraPaychecks } from './readExtraPaychecks';
import { readPaychecksSince, readPaychecksTouching } from './readPaychecks';

export interface PaidMonth {
  month: Month;
  gross: Cents;
  net: Cents;
  paychecks: Paycheck[];
}

export interface PaycheckList {
  /** By pay date, latest first. */
  months: PaidMonth[];
  hasEarlier: boolean;
  clock: WorkAndPay;
  extraPaychecks: ClientExtraPaycheck[];
}

const selectPaidMonths = prepared((db, slot: Slots<{ limit: number }>) =>
  db
    .selectFrom('paychecks')
    .select(sql<Day>`date(payDate, 'start of month')`.as('firstDay'))
    .distinct()
    .orderBy('payDate', 'desc')
    .limit(slot.limit),
);

export async function readClockSource(db: Db, period: PayPeriod): Promise<WorkAndPay> {
  const range = periodOf(period);
  return {
    work: await readWorkTotals(db, range),
    paychecks: await readPaychecksTouching(db, range),
  };
}

/** The latest months that have a pay date, `monthCount` at most. */
export async function readPaycheckList(
  db: Db,
  monthCount: number,
  today: Day,
): Promise<PaycheckList> {
  const paidMonths = await selectPaidMonths(db, { limit: monthCount + 1 });
  const from = paidMonths.slice(0, monthCount).at(-1)?.firstDay ?? today;
  const listed = (await readPaychecksSince(db, from)).reverse();
  const days = listed.flatMap(({ periodStart, periodEnd }) => [periodStart, periodEnd]).sort();
  const clock = await readClockSource(db, {
    periodStart: days[0] ?? today,
    periodEnd: days.at(-1) ?? today,
  });
  return {
    months: Array.from(
      groupBy(listed, ({ payDate }) => monthOf(payDate)),
      ([month, paychecks]) => ({
        month,
        gross: sumBy(paychecks, ({ gross }) => gross),
        net: sumBy(paychecks, ({ net }) => net),
        paychecks,
      }),
    ),
    hasEarlier: paidMonths.length > monthCount,
    clock,
    extraPaychecks: await readExtraPaychecks(db, clock.work.clients, monthOf(today), today),
  };
}
