import { newId, type Id } from '@wagelight/core/id';
import { Refusal } from '@wagelight/core/refusal';
import { checked, isSameName } from '@wagelight/core/text';
import { taskNameField, type Task } from '@wagelight/core/work/client';
import { lastSegment } from '@wagelight/core/work/sitting';
import { toBit } from '../sql/bit';
import type { Db, Tx } from '../sql/database';
import { prepared, type Slots } from '../sql/prepared';
import { requireClient } from './readClients';
import { readRunningSitting } from './readSitting';

const selectTasks = prepared((db, slot: Slots<{ clientId: Id }>) =>
  db.selectFrom('tasks').selectAll().where('clientId', '=', slot.clientId).orderBy('id'),
);

/** A client's tasks in the order they were added, archived ones included. */
export async function readTasks(db: Db, clientId: Id): Promise<Task[]> {
  const rows = await selectTasks(db, { clientId });
  return rows.map(row => ({ ...row, archived: row.archived === 1 }));
}

export async function isTaskInUse(db: Db, id: Id): Promise<boolean> {
  return (
    (await db
      .selectFrom('segments')
      .select('id')
      .where('taskId', '=', id)
      .limit(1)
      .executeTakeFirst()) !== undefined
  );
}

/** A name that the client already has gives that task, brought back if it was archived. */
export async function addTask(tx: Tx, input: Pick<Task, 'clientId' | 'name'>): Promise<Id> {
  const name = checked(taskNameField, input.name);
  const existing = (await readTasks(tx, input.clientId)).find(task => isSameName(task.name, name));
  if (existing?.archived) await archiveTask(tx, { id: existing.id, archived: false });
  if (existing) return existing.id;

  await requireClient(tx, input.clientId);
  const id = newId();
  await tx
    .insertInto('tasks')
    .values({ id, clientId: input.clientId, name, archived: 0 })
    .execute();
  return id;
}

export async function renameTask(
  tx: Tx,
  input: Pick<Task, 'id' | 'clientId' | 'name'>,
): Promise<void> {
  const name = checked(taskNameField, input.name);
  const other = (await readTasks(tx, input.clientId)).find(
    task => task.id !== input.id && isSameName(task.name, name),
  );
  if (other) throw new Refusal(`This client already has a task named ${other.name}.`, 'name');
  await tx.updateTable('tasks').set({ name }).where('id', '=', input.id).execute();
}

export async function archiveTask(
  tx: Tx,
  { id, archived }: Pick<Task, 'id' | 'archived'>,
): Promise<void> {
  const running = await readRunningSitting(tx);
  if (archived && running && lastSegment(running).taskId === id)
    throw new Refusal('The clock is on this task. Switch task or stop first.');
  await tx
    .updateTable('tasks')
    .set({ archived: toBit(archived) })
    .where('id', '=', id)
    .execute();
}

export async function deleteTask(tx: Tx, id: Id): Promise<void> {
  if (await isTaskInUse(tx, id))
    throw new Refusal('This task has recorded time, so it can only be archived.');
  await tx.deleteFrom('tasks').where('id', '=', id).execute();
}
