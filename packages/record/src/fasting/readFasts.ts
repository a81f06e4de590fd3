import type { Fast } from '@wagelight/core/fasting/fast';
import type { Instant } from '@wagelight/core/time/instant';
import type { Db } from '../sql/database';
import { prepared, type Slots } from '../sql/prepared';
import { withUsableZone } from '../sql/withUsableZone';
import { AFTER_EVERYTHING, type PageQuery, type PageStart } from './paging';

const selectFasts = prepared((db, { before, limit }: Slots<PageStart>) =>
  db
    .selectFrom('fasts')
    .selectAll()
    .where('start', '<', before)
    .orderBy('start', 'desc')
    .limit(limit),
);

const selectSettings = prepared(db => db.selectFrom('fastSettings').select('alertAtGoal'));

/** Latest first. */
export async function readFastsBefore(db: Db, before: Instant, limit: number): Promise<Fast[]> {
  return (await selectFasts(db, { before, limit })).map(withUsableZone);
}

export const readFasts: PageQuery<Fast> = (db, limit, last) =>
  readFastsBefore(db, last?.start ?? AFTER_EVERYTHING, limit);

export async function readLatestFast(db: Db): Promise<Fast | null> {
  const [latest] = await readFasts(db, 1);
  return latest ?? null;
}

export async function isGoalAlertOn(db: Db): Promise<boolean> {
  const [settings] = await selectSettings(db, {});
  return settings?.alertAtGoal === 1;
}
