import { Refusal } from '@wagelight/core/refusal';
import type { Occasion } from '@wagelight/core/time/entered';
import { lastSegment, type Sitting } from '@wagelight/core/work/sitting';
import type { Db, Tx } from '../sql/database';
import { describeClash } from '../work/clash';
import { readClient, requireClient } from '../work/readClients';
import { readRunningSitting, readSitting } from '../work/readSitting';
import { archiveTask, deleteTask, isTaskInUse, readTasks } from '../work/tasks';
import { deleteSitting, writeSitting } from '../work/writeSitting';
import { isSameReading, readGeneration, type Change } from './change';

/** Why the record has moved on from a change, if it has. */
async function whyOutdated(db: Db, change: Change): Promise<string | null> {
  if ((await readGeneration(db)) !== change.generation)
    return 'your record has been replaced since then';
  for (const { id, before, after } of change.sittings) {
    if (before && !(await readClient(db, before.clientId))) return 'its client has been deleted';
    if (!isSameReading(await readSitting(db, id), after))
      return 'the sitting has changed since then';
  }
  if (!change.sittings.some(({ before }) => before?.end === null)) return null;
  const running = await readRunningSitting(db);
  return running && !change.sittings.some(({ id }) => id === running.id)
    ? 'the clock has been started again'
    : null;
}

/** What keeps a sitting from being put back, if anything does. */
async function whyBlocked(db: Db, sitting: Sitting, at: Occasion): Promise<string | null> {
  const tasks = await readTasks(db, sitting.clientId);
  if (!sitting.segments.every(({ taskId }) => tasks.some(task => task.id === taskId)))
    return 'one of its tasks has been deleted';
  if (sitting.end === null) {
    const archived = [
      await requireClient(db, sitting.clientId),
      tasks.find(task => task.id === lastSegment(sitting).taskId),
    ].find(owner => owner?.archived);
    if (archived) return `${archived.name} has been archived`;
  }
  const clash = await describeClash(db, sitting, at);
  return clash && `it would overlap ${clash}`;
}

function refuseIf(reason: string | null): void {
  if (reason !== null) throw new Refusal(`That cannot be undone, because ${reason}.`);
}

/** A task that the user has renamed or put to use since stays as it is. */
async function putTasksBack(tx: Tx, { tasks }: Change): Promise<void> {
  for (const { before, after } of tasks) {
    const { id, clientId } = after;
    const present = (await readTasks(tx, clientId)).find(task => task.id === id);
    if (!isSameReading(present, after)) continue;
    if (before) {
      const running = await readRunningSitting(tx);
      if (!running || lastSegment(running).taskId !== id) await archiveTask(tx, before);
    } else if (!(await isTaskInUse(tx, id))) await deleteTask(tx, id);
  }
}

/** Whether a change is still the latest word on its sittings, and so worth offering to undo. */
export async function isCurrent(db: Db, change: Change): Promise<boolean> {
  return (await whyOutdated(db, change)) === null;
}

/** Puts the record back as it was before the change, or says why not and touches nothing. */
export async function undoChange(tx: Tx, change: Change, at: Occasion): Promise<void> {
  refuseIf(await whyOutdated(tx, change));
  for (const { id, before } of [...change.sittings].reverse()) {
    if (before) {
      refuseIf(await whyBlocked(tx, before, at));
      await writeSitting(tx, before, at);
    } else await deleteSitting(tx, id);
  }
  await putTasksBack(tx, change);
}
