import type { Id } from '@wagelight/core/id';
import { ALL_TIME } from '@wagelight/core/time/calendar';
import { dayOf } from '@wagelight/core/time/zone';
import { FIRST_TASK_NAME, type Client } from '@wagelight/core/work/client';
import type { Work } from '@wagelight/core/work/pricing';
import type { Sitting } from '@wagelight/core/work/sitting';
import type { Stint } from '@wagelight/core/work/slices';
import type { Db } from '../sql/database';
import { prepared, type Slots } from '../sql/prepared';
import { readClient, readClients } from './readClients';
import { readRunningSitting } from './readSitting';
import { readWorkTotals } from './readWork';
import { readTasks } from './tasks';

/** One client's clock, running or ready to start. */
export interface Clock {
  client: Client;
  /** The tasks on offer. */
  taskNames: string[];
  /** The task it is on, or was on last. */
  taskName: string;
  /** This client's running sitting, with the work needed to price it. */
  running: { sitting: Sitting; work: Work<Stint> } | null;
  /** The other client whose clock is running, if any. */
  busyWith: Client | null;
}

const selectLatestClient = prepared(db =>
  db.selectFrom('sittings').select('clientId').orderBy('start', 'desc').limit(1),
);

const selectLatestTask = prepared((db, slot: Slots<{ clientId: Id }>) =>
  db
    .selectFrom('segments')
    .select('taskId')
    .where(
      'sittingId',
      '=',
      db
        .selectFrom('sittings')
        .select('id')
        .where('clientId', '=', slot.clientId)
        .orderBy('start', 'desc')
        .orderBy('id', 'desc')
        .limit(1),
    )
    .orderBy('start', 'desc')
    .limit(1),
);

/** The chosen client if it still exists, else the one worked for last, else the first. */
export async function readCurrentClient(db: Db, chosenId: Id | null): Promise<Client | null> {
  const chosen = chosenId === null ? null : await readClient(db, chosenId);
  if (chosen) return chosen;
  const [sitting] = await selectLatestClient(db, {});
  const latest = sitting && (await readClient(db, sitting.clientId));
  if (latest && !latest.archived) return latest;
  return (await readClients(db)).find(client => !client.archived) ?? null;
}

/** The chosen client's clock, or else the running or latest one. Null when there is no client. */
export async function readClock(db: Db, chosenId: Id | null): Promise<Clock | null> {
  const sitting = await readRunningSitting(db);
  const client = await readCurrentClient(db, chosenId ?? sitting?.clientId ?? null);
  if (!client) return null;
  if (client.archived && chosenId !== null) return readClock(db, null);

  const tasks = (await readTasks(db, client.id)).filter(task => !task.archived);
  const [latest] = await selectLatestTask(db, { clientId: client.id });
  const taskName =
    (tasks.find(({ id }) => id === latest?.taskId) ?? tasks[0])?.name ?? FIRST_TASK_NAME;
  const ready = {
    client,
    taskName,
    taskNames: tasks.length > 0 ? tasks.map(task => task.name) : [taskName],
    running: null,
    busyWith: null,
  };

  if (!sitting) return ready;
  if (sitting.clientId !== client.id)
    return { ...ready, busyWith: await readCurrentClient(db, sitting.clientId) };
  const sinceStart = { from: dayOf(sitting.start, sitting.zone), until: ALL_TIME.until };
  return { ...ready, running: { sitting, work: await readWorkTotals(db, sinceStart, client) } };
}
