import type { MonthSource, Watch } from '@wagelight/core/month/figures';
import { monthRange, type Month } from '@wagelight/core/time/calendar';
import type { Client } from '@wagelight/core/work/client';
import { readPaychecksCounted } from '../paychecks/readPaychecks';
import type { Db } from '../sql/database';
import { readCurrentClient } from '../work/readClock';
import { readWork } from '../work/readWork';
import { readOutgoings } from './outgoings';
import { readThreshold } from './readThreshold';

export async function readMonth(db: Db, month: Month): Promise<MonthSource> {
  return {
    month,
    work: await readWork(db, monthRange(month)),
    threshold: await readThreshold(db, month),
    outgoings: {
      deduction: await readOutgoings(db, 'deduction', month),
      cost: await readOutgoings(db, 'cost', month),
    },
  };
}

/** Null for a month with no threshold, whose work is then not read. */
export async function readWatch(db: Db, month: Month): Promise<Watch | null> {
  const threshold = await readThreshold(db, month);
  if (!threshold) return null;
  const range = monthRange(month);
  return {
    threshold,
    work: await readWork(db, range),
    paychecks: await readPaychecksCounted(db, range),
  };
}

/** The same, with the client whose clock is running or would start next. */
export async function readWatchAndClient(
  db: Db,
  month: Month,
): Promise<{ watch: Watch; client: Client } | null> {
  const watch = await readWatch(db, month);
  if (!watch) return null;
  const client = await readCurrentClient(db, watch.work.running?.clientId ?? null);
  return client && { watch, client };
}
