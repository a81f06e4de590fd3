import { yearRange, type YearSource } from '@wagelight/core/year/figures';
import { readThresholdHistory } from '../month/readThreshold';
import { readPaychecksCounted } from '../paychecks/readPaychecks';
import type { Db } from '../sql/database';
import { readWorkTotals } from '../work/readWork';

export async function readYear(db: Db, year: number): Promise<YearSource> {
  const range = yearRange(year);
  return {
    year,
    work: await readWorkTotals(db, range),
    paychecks: await readPaychecksCounted(db, range),
    history: await readThresholdHistory(db),
  };
}
