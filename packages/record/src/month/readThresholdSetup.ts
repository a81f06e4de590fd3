import type { ThresholdHistory } from '@wagelight/core/month/threshold';
import { monthOf, type Month } from '@wagelight/core/time/calendar';
import type { Db } from '../sql/database';
import { readThresholdHistory } from './readThreshold';

export interface ThresholdSetup {
  history: ThresholdHistory;
  firstMonthWorked: Month | null;
}

export async function readThresholdSetup(db: Db): Promise<ThresholdSetup> {
  const first = await db
    .selectFrom('slices')
    .select('day')
    .orderBy('day')
    .limit(1)
    .executeTakeFirst();
  return {
    history: await readThresholdHistory(db),
    firstMonthWorked: first ? monthOf(first.day) : null,
  };
}
