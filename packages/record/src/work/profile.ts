import { checked, optionalNameField } from '@wagelight/core/text';
import type { Db, Tx } from '../sql/database';
import { prepared } from '../sql/prepared';

const selectProfile = prepared(db => db.selectFrom('profile').select('workerName'));

/** The name on timesheets and reports. Empty if not set. */
export async function readWorkerName(db: Db): Promise<string> {
  const [profile] = await selectProfile(db, {});
  return profile?.workerName ?? '';
}

export async function setWorkerName(tx: Tx, typed: string): Promise<void> {
  await tx
    .replaceInto('profile')
    .values({ id: 1, workerName: checked(optionalNameField(), typed) })
    .execute();
}
