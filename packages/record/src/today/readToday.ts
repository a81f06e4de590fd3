import { MONDAY, weekOf, type Day, type DayRange } from '@wagelight/core/time/calendar';
import { aroundToday } from '@wagelight/core/today/totals';
import type { Work } from '@wagelight/core/work/pricing';
import type { Stint } from '@wagelight/core/work/slices';
import type { Db } from '../sql/database';
import { prepared } from '../sql/prepared';
import { readClock, type Clock } from '../work/readClock';
import { readWorkTotals } from '../work/readWork';

export interface Today {
  day: Day;
  /** The week as the clock's client counts it. */
  week: DayRange;
  clock: Clock | null;
  work: Work<Stint>;
  hasSittings: boolean;
}

const selectAnySitting = prepared(db => db.selectFrom('sittings').select('id').limit(1));

export async function readToday(db: Db, day: Day): Promise<Today> {
  const clock = await readClock(db, null);
  return {
    day,
    week: weekOf(day, clock?.client.weekStartsOn ?? MONDAY),
    clock,
    work: await readWorkTotals(db, aroundToday(day)),
    hasSittings: (await selectAnySitting(db, {})).length > 0,
  };
}
