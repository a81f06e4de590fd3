import type { Id } from '@wagelight/core/id';
import { FIRST_TASK_NAME } from '@wagelight/core/work/client';
import type { Db } from '../sql/database';
import { readClients } from '../work/readClients';
import { readClock } from '../work/readClock';
import { readTasks } from '../work/tasks';

export interface LikelyTask {
  clientId: Id;
  clientName: string;
  taskName: string;
}

/** The clients that time can be added for, each with the task that its clock would start on. */
export async function readLikelyTasks(db: Db, evenIfArchived: Id): Promise<LikelyTask[]> {
  const likely = [];
  for (const { id, name, archived } of await readClients(db)) {
    if (archived && id !== evenIfArchived) continue;
    const taskName = archived
      ? (await readTasks(db, id))[0]?.name
      : (await readClock(db, id))?.taskName;
    likely.push({ clientId: id, clientName: name, taskName: taskName ?? FIRST_TASK_NAME });
  }
  return likely;
}
