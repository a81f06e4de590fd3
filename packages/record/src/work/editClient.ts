import type { Id } from '@wagelight/core/id';
import { checked } from '@wagelight/core/text';
import type { Moment } from '@wagelight/core/time/instant';
import { todayAt } from '@wagelight/core/time/zone';
import { clientEditSchema, rateChange, type ClientEdit } from '@wagelight/core/work/clientEdit';
import type { Tx } from '../sql/database';
import { renameClient } from './clients';
import { setRateHistory } from './rateHistory';
import { requireClient } from './readClients';

export async function editClient(
  tx: Tx,
  { id, ...typed }: ClientEdit & { id: Id },
  at: Moment,
): Promise<void> {
  const edit = checked(clientEditSchema, typed);
  const change = rateChange(await requireClient(tx, id), edit, todayAt(at));
  await renameClient(tx, { id, name: edit.name });
  if (change) await setRateHistory(tx, { id, rates: change.rates });
}
