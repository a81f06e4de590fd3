import { daysOfSitting } from '@wagelight/core/editing/totals';
import type { Id } from '@wagelight/core/id';
import type { Client, Task } from '@wagelight/core/work/client';
import type { Work } from '@wagelight/core/work/pricing';
import type { Sitting } from '@wagelight/core/work/sitting';
import type { Stint } from '@wagelight/core/work/slices';
import type { Db } from '../sql/database';
import { requireClient } from '../work/readClients';
import { readSitting } from '../work/readSitting';
import { readWorkTotals } from '../work/readWork';
import { readTasks } from '../work/tasks';

export interface SittingDetails {
  sitting: Sitting;
  client: Client;
  tasks: Task[];
  /** What it takes to price the sitting. */
  work: Work<Stint>;
}

/** Null once the sitting has been deleted. */
export async function readSittingDetails(db: Db, id: Id): Promise<SittingDetails | null> {
  const sitting = await readSitting(db, id);
  if (!sitting) return null;
  const client = await requireClient(db, sitting.clientId);
  return {
    sitting,
    client,
    tasks: await readTasks(db, client.id),
    work: await readWorkTotals(db, daysOfSitting(sitting), client),
  };
}
