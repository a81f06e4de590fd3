import type { Id } from '@wagelight/core/id';
import { nextPayDates } from '@wagelight/core/paychecks/nextPaycheck';
import type { PayDates } from '@wagelight/core/paychecks/paycheck';
import type { Day } from '@wagelight/core/time/calendar';
import type { Db } from '../sql/database';
import { readClients } from '../work/readClients';
import { readRecentPaychecks } from './readPaychecks';

/** A client, with the dates to offer for its next paycheck. */
export interface Payer {
  id: Id;
  name: string;
  archived: boolean;
  next: PayDates;
}

/** Archived clients too, since a last paycheck comes after the job has ended. */
export async function readPayers(db: Db, today: Day): Promise<Payer[]> {
  const payers: Payer[] = [];
  for (const { id, name, archived } of await readClients(db))
    payers.push({
      id,
      name,
      archived,
      next: nextPayDates(await readRecentPaychecks(db, id), today),
    });
  return payers;
}
