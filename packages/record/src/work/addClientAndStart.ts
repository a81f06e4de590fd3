import type { Id } from '@wagelight/core/id';
import type { Occasion } from '@wagelight/core/time/entered';
import { FIRST_TASK_NAME } from '@wagelight/core/work/client';
import type { Tx } from '../sql/database';
import { addClient } from './clients';
import { startClock } from './clock';

/** A new user's one form. */
export async function addClientAndStart(
  tx: Tx,
  client: { name: string; hourly: string },
  at: Occasion,
): Promise<Id> {
  const clientId = await addClient(tx, client, at);
  await startClock(tx, { clientId, taskName: FIRST_TASK_NAME }, at);
  return clientId;
}
