import type { MonthPay } from '@wagelight/core/paychecks/monthPay';
import type { Day, Month } from '@wagelight/core/time/calendar';
import { readMonth } from '../month/readMonth';
import { readThreshold } from '../month/readThreshold';
import type { Db } from '../sql/database';
import { readClients } from '../work/readClients';
import { readExtraPaychecks } from './readExtraPaychecks';
import { readPaychecksCounted } from './readPaychecks';
import { readMonthReports, readReports } from './readReports';

/** Extra paychecks concern someone with a Social Security preset or who, as on SSI, logs reports. */
export async function readPayOutlook(
  db: Db,
  month: Month,
  today: Day,
): Promise<Pick<MonthPay, 'isOnBenefits' | 'extraPaychecks'>> {
  const hasPreset = Boolean((await readThreshold(db, month))?.preset);
  const isOnBenefits = hasPreset || (await readReports(db, 1)).length > 0;
  const clients = isOnBenefits ? await readClients(db) : [];
  return { isOnBenefits, extraPaychecks: await readExtraPaychecks(db, clients, month, today) };
}

export async function readMonthPay(db: Db, month: Month, today: Day): Promise<MonthPay> {
  const source = await readMonth(db, month);
  return {
    ...source,
    ...(await readPayOutlook(db, month, today)),
    paychecks: await readPaychecksCounted(db, source.work.range),
    reports: await readMonthReports(db, month),
  };
}
