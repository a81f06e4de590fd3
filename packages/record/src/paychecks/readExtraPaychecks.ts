import { extraPaycheckIn } from '@wagelight/core/paychecks/extraPaycheck';
import type { ClientExtraPaycheck } from '@wagelight/core/paychecks/monthPay';
import { addMonths, monthOf, type Day, type Month } from '@wagelight/core/time/calendar';
import type { Client } from '@wagelight/core/work/client';
import type { Db } from '../sql/database';
import { readRecentPaychecks } from './readPaychecks';

/** Extra paychecks to warn of while `month` is on view. The present month also looks one ahead. */
export async function readExtraPaychecks(
  db: Db,
  clients: readonly Client[],
  month: Month,
  today: Day,
): Promise<ClientExtraPaycheck[]> {
  if (month < monthOf(today)) return [];
  const months = month === monthOf(today) ? [month, addMonths(month, 1)] : [month];
  const found: ClientExtraPaycheck[] = [];
  for (const { id, name } of clients.filter(client => !client.archived)) {
    const recent = await readRecentPaychecks(db, id);
    for (const each of months) {
      const extra = extraPaycheckIn(recent, each, today);
      if (extra) found.push({ ...extra, clientId: id, clientName: name });
    }
  }
  return found;
}
