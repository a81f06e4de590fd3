import { finishTime } from '@wagelight/core/fasting/fast';
import {
  draftForm,
  entryForm,
  isBlank,
  NO_WRITING,
  type Writing,
} from '@wagelight/core/fasting/journal';
import { newId, type Id } from '@wagelight/core/id';
import { Refusal } from '@wagelight/core/refusal';
import { checked } from '@wagelight/core/text';
import { SECOND, type Moment } from '@wagelight/core/time/instant';
import { offsetMinutes } from '@wagelight/core/time/zone';
import type { Tx } from '../sql/database';
import { readFastsBefore } from './readFasts';

/** Keeps a new entry as it is typed. A blank one is dropped. */
export async function saveDraft(tx: Tx, typed: Writing): Promise<void> {
  const draft = checked(draftForm, typed);
  if (isBlank(draft)) await tx.deleteFrom('journalDraft').execute();
  else
    await tx
      .replaceInto('journalDraft')
      .values({ id: 1, ...draft })
      .execute();
}

/** Stamps the entry with the present time, and clears the draft. */
export async function addEntry(tx: Tx, typed: Writing, { now, zone }: Moment): Promise<Id> {
  const id = newId();
  const [fast] = await readFastsBefore(tx, now + SECOND, 1);
  await tx
    .insertInto('journalEntries')
    .values({
      id,
      ...checked(entryForm, typed),
      fastId: fast && now < finishTime(fast) ? fast.id : null,
      createdAt: now,
      zone,
      offsetMinutes: offsetMinutes(now, zone),
    })
    .execute();
  await saveDraft(tx, NO_WRITING);
  return id;
}

/** The entry keeps its time. */
export async function editEntry(tx: Tx, { id, ...typed }: Writing & { id: Id }): Promise<void> {
  const edited = await tx
    .updateTable('journalEntries')
    .set(checked(entryForm, typed))
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirst();
  if (!edited) throw new Refusal('That entry has been deleted.');
}

export async function deleteEntry(tx: Tx, id: Id): Promise<void> {
  await tx.deleteFrom('journalEntries').where('id', '=', id).execute();
}
