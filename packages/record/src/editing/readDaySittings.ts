import type { Id } from '@wagelight/core/id';
import { dayRange, type Day } from '@wagelight/core/time/calendar';
import type { Work } from '@wagelight/core/work/pricing';
import type { Db } from '../sql/database';
import { readCurrentClient } from '../work/readClock';
import { readWork } from '../work/readWork';

/** A day's work, and the client that added time is most likely for. */
export async function readDaySittings(
  db: Db,
  day: Day,
): Promise<{ work: Work; likelyClientId: Id | null }> {
  return {
    work: await readWork(db, dayRange(day)),
    likelyClientId: (await readCurrentClient(db, null))?.id ?? null,
  };
}
