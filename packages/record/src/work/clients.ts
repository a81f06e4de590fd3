import { newId, type Id } from '@wagelight/core/id';
import { Refusal } from '@wagelight/core/refusal';
import { checked, isSameName } from '@wagelight/core/text';
import { ALL_TIME, MONDAY } from '@wagelight/core/time/calendar';
import type { Moment } from '@wagelight/core/time/instant';
import { clientNameField, clientSchema } from '@wagelight/core/work/client';
import { toBit } from '../sql/bit';
import type { Tx } from '../sql/database';
import { readClients } from './readClients';
import { readRunningSitting } from './readSitting';

async function refuseTakenName(tx: Tx, name: string, ownId?: Id): Promise<void> {
  const other = (await readClients(tx)).find(
    client => client.id !== ownId && isSameName(client.name, name),
  );
  if (other)
    throw new Refusal(
      `You already have ${other.archived ? 'an archived' : 'a'} client named ${other.name}.`,
      'name',
    );
}

export async function addClient(
  tx: Tx,
  input: { name: string; hourly: string },
  { now }: Moment,
): Promise<Id> {
  const { name, hourly } = checked(clientSchema, input);
  await refuseTakenName(tx, name);
  const id = newId();
  await tx
    .insertInto('clients')
    .values({ id, name, archived: 0, kind: null, weekStartsOn: MONDAY, createdAt: now })
    .execute();
  // Dated today, the first rate would give way to a raise that is backdated to last week.
  await tx.insertInto('rates').values({ clientId: id, from: ALL_TIME.from, hourly }).execute();
  return id;
}

export async function renameClient(tx: Tx, input: { id: Id; name: string }): Promise<void> {
  const name = checked(clientNameField, input.name);
  await refuseTakenName(tx, name, input.id);
  await tx.updateTable('clients').set({ name }).where('id', '=', input.id).execute();
}

export async function archiveClient(
  tx: Tx,
  { id, archived }: { id: Id; archived: boolean },
): Promise<void> {
  if (archived && (await readRunningSitting(tx))?.clientId === id)
    throw new Refusal('Stop the clock before archiving this client.');
  await tx
    .updateTable('clients')
    .set({ archived: toBit(archived) })
    .where('id', '=', id)
    .execute();
}

/** Removes the client and everything recorded for it. */
export async function deleteClient(tx: Tx, id: Id): Promise<void> {
  await tx.deleteFrom('clients').where('id', '=', id).execute();
}
