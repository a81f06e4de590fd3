import type { MonthPay } from '@wagelight/core/paychecks/monthPay';
import { oneMonth } from '@wagelight/core/paychecks/scope';
import type { Day, Month } from '@wagelight/core/time/calendar';
import { readThreshold } from '../month/readThreshold';
import type { Db } from '../sql/database';
import { readExtraPaychecks } from './readExtraPaychecks';
import { readMonthReports, readReports } from './readReports';
import { readWageSource } from './readWageSource';

export async function readMonthPay(db: Db, month: Month, today: Day): Promise<MonthPay> {
  const source = await readWageSource(db, oneMonth(month));
  const threshold = await readThreshold(db, month);
  const isOnBenefits = Boolean(threshold?.preset) || (await readReports(db, 1)).length > 0;
  return {
    source,
    threshold,
    isOnBenefits,
    extraPaychecks: isOnBenefits
      ? await readExtraPaychecks(db, source.work.clients, month, today)
      : [],
    reports: await readMonthReports(db, month),
  };
}
