import type { Id } from '@wagelight/core/id';
import { dayRange, type Day } from '@wagelight/core/time/calendar';
import { FIRST_TASK_NAME } from '@wagelight/core/work/client';
import type { Work } from '@wagelight/core/work/pricing';
import type { Db } from '../sql/database';
import { readClients } from '../work/readClients';
import { readClock } from '../work/readClock';
import { readWork } from '../work/readWork';
import { readTasks } from '../work/tasks';

export interface LikelyTask {
  clientId: Id;
  clientName: string;
  taskName: string;
}

export interface NewTimeChoices {
  /** The clients that time can be added for, each with the task that its clock would start on. */
  choices: LikelyTask[];
  /** What the day holds already. */
  work: Work;
}

export async function readNewTimeChoices(
  db: Db,
  evenIfArchived: Id,
  day: Day,
): Promise<NewTimeChoices> {
  const likely = [];
  for (const { id, name, archived } of await readClients(db)) {
    if (archived && id !== evenIfArchived) continue;
    const taskName = archived
      ? (await readTasks(db, id))[0]?.name
      : (await readClock(db, id))?.taskName;
    likely.push({ clientId: id, clientName: name, taskName: taskName ?? FIRST_TASK_NAME });
  }
  return { choices: likely, work: await readWork(db, dayRange(day)) };
}
