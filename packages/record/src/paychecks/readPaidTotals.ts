import { paidTotals, type PaidTotals } from '@wagelight/core/paychecks/split';
import { monthRange, type Month } from '@wagelight/core/time/calendar';
import type { Db } from '../sql/database';
import { readPaychecksCounted } from './readPaychecks';

export async function readPaidTotals(db: Db, month: Month): Promise<PaidTotals> {
  const range = monthRange(month);
  return paidTotals(await readPaychecksCounted(db, range), range);
}
