import type { Id } from '@wagelight/core/id';
import type { Task } from '@wagelight/core/work/client';
import type { Sitting } from '@wagelight/core/work/sitting';
import { CompiledQuery } from 'kysely';
import type { Db, Tx } from '../sql/database';
import { readSitting } from '../work/readSitting';
import { addTask, readTasks } from '../work/tasks';

/** What a correction did, in enough detail to take it back. Null means that there was none. */
export interface Change {
  generation: number;
  /** In the order they were changed. */
  sittings: { id: Id; before: Sitting | null; after: Sitting | null }[];
  /** The tasks that it added or brought back from the archive. */
  tasks: { before: Task | null; after: Task }[];
}

export interface Tracker {
  /** Counts a sitting that the correction has made as part of it. */
  include: (sitting: Sitting | null) => void;
  addTask: (task: Pick<Task, 'clientId' | 'name'>) => Promise<Id>;
}

/**
 * Restoring and erasing both make the tables anew, which SQLite counts. A change from before
 * that belongs to another record.
 */
export async function readGeneration(db: Db): Promise<number> {
  const { rows } = await db.executeQuery<{ schema_version: number }>(
    CompiledQuery.raw('PRAGMA schema_version'),
  );
  return Number(rows[0]?.schema_version);
}

/** For values as the record reads them, whose keys and lists always come in one order. */
export function isSameReading<Reading>(a: Reading, b: Reading): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
}

/** Runs `act`, which may change `subject`, and notes what it did. Null if that was nothing. */
export async function trackChange(
  tx: Tx,
  subject: Sitting | null,
  act: (tracker: Tracker) => Promise<void>,
): Promise<Change | null> {
  const change: Change = { generation: await readGeneration(tx), sittings: [], tasks: [] };
  const touched = new Set(subject ? [subject.id] : []);

  await act({
    include(sitting) {
      if (sitting) touched.add(sitting.id);
    },
    async addTask(task) {
      const known = await readTasks(tx, task.clientId);
      const id = await addTask(tx, task);
      const before = known.find(each => each.id === id) ?? null;
      if (before && !before.archived) return id;
      const after = (await readTasks(tx, task.clientId)).find(each => each.id === id);
      if (after) change.tasks.push({ before, after });
      return id;
    },
  });

  for (const id of touched) {
    const before = id === subject?.id ? subject : null;
    const after = await readSitting(tx, id);
    if (!isSameReading(before, after)) change.sittings.push({ id, before, after });
  }
  return change.sittings.length > 0 ? change : null;
}
