import type { Id } from '@wagelight/core/id';
import { periodRange, type Period } from '@wagelight/core/work/period';
import type { TimesheetSource } from '@wagelight/core/work/timesheet';
import type { Db } from '../sql/database';
import { readClients } from './readClients';
import { readCurrentClient } from './readClock';
import { readTimesheetOf } from './readTimesheet';

/** For the chosen client, or else the latest. Null when there is none. */
export async function readChosenTimesheet(
  db: Db,
  clientId: Id | null,
  period: Period,
): Promise<TimesheetSource | null> {
  const client = (await readCurrentClient(db, clientId)) ?? (await readClients(db))[0];
  return client ? readTimesheetOf(db, client, periodRange(period, client.weekStartsOn)) : null;
}
