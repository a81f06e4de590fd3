import type { Id } from '@wagelight/core/id';
import { weekOf, type Day } from '@wagelight/core/time/calendar';
import type { TimesheetSource } from '@wagelight/core/work/timesheet';
import type { Db } from '../sql/database';
import { readClients } from './readClients';
import { readCurrentClient } from './readClock';
import { readTimesheetSource } from './readTimesheet';

/** The week that holds `day`, for the chosen client or else the latest. Null when there is none. */
export async function readChosenTimesheet(
  db: Db,
  clientId: Id | null,
  day: Day,
): Promise<TimesheetSource | null> {
  const client = (await readCurrentClient(db, clientId)) ?? (await readClients(db))[0];
  return client ? readTimesheetSource(db, client.id, weekOf(day, client.weekStartsOn)) : null;
}
