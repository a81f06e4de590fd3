import type { Client } from '@wagelight/core/work/client';
import type { Tx } from '../sql/database';
import { removeRate, setRate } from './rates';
import { requireClient } from './readClients';

export async function setRateHistory(
  tx: Tx,
  { id: clientId, rates }: Pick<Client, 'id' | 'rates'>,
): Promise<void> {
  for (const { from } of (await requireClient(tx, clientId)).rates) {
    if (!rates.some(rate => rate.from === from)) await removeRate(tx, { clientId, from });
  }
  for (const rate of rates) await setRate(tx, { clientId, ...rate });
}
