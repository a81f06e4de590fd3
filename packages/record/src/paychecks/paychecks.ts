import { newId, type Id } from '@wagelight/core/id';
import { paycheckSchema, type PaycheckEntry } from '@wagelight/core/paychecks/paycheck';
import { checked } from '@wagelight/core/text';
import type { Db, Tx } from '../sql/database';
import { requireClient } from '../work/readClients';

/** Adds a paycheck, or replaces the one with this id. */
export async function savePaycheck(
  tx: Tx,
  { id = newId(), ...entry }: PaycheckEntry & { id?: Id },
): Promise<Id> {
  const paycheck = checked(paycheckSchema, entry);
  await requireClient(tx, paycheck.clientId);
  await tx
    .replaceInto('paychecks')
    .values({ id, ...paycheck })
    .execute();
  return id;
}

export async function deletePaycheck(tx: Tx, id: Id): Promise<void> {
  await tx.deleteFrom('paychecks').where('id', '=', id).execute();
}

/** Whether another paycheck has this client, pay date and gross, as when a stub is entered twice. */
export async function hasTwinPaycheck(db: Db, entry: PaycheckEntry & { id: Id }): Promise<boolean> {
  const { clientId, payDate, gross } = checked(paycheckSchema, entry);
  const twin = await db
    .selectFrom('paychecks')
    .select('id')
    .where(where => where.and({ clientId, payDate, gross }))
    .where('id', '!=', entry.id)
    .executeTakeFirst();
  return twin !== undefined;
}
