import type { Id } from '@wagelight/core/id';
import { Refusal } from '@wagelight/core/refusal';
import type { Occasion } from '@wagelight/core/time/entered';
import {
  beginBreak,
  beginSitting,
  stopAt,
  stopNow,
  workOn,
  type ChosenTimes,
} from '@wagelight/core/work/clock';
import { lastSegment, type Sitting } from '@wagelight/core/work/sitting';
import type { Db, Tx } from '../sql/database';
import { clearOfSeconds } from './clash';
import { readRunningSitting } from './readSitting';
import { addTask } from './tasks';
import { deleteSitting, writeSitting } from './writeSitting';

export interface StartInput {
  clientId: Id;
  /** Added to the client if it is new. */
  taskName: string;
  /** The user has agreed to stop another client's sitting at this same instant. */
  stopOther?: boolean;
}

/** A second tap, while the same client's clock runs, changes nothing. */
export async function startClock(
  tx: Tx,
  { clientId, taskName, stopOther = false }: StartInput,
  at: Occasion,
): Promise<void> {
  const running = await readRunningSitting(tx);
  if (running?.clientId === clientId) return;
  if (running && !stopOther) throw new Refusal('Another clock is running. Stop it first.');
  if (running) await stopClock(tx, null, at);
  const taskId = await addTask(tx, { clientId, name: taskName });
  await writeSitting(tx, beginSitting(clientId, taskId, at), at);
}

/** Ends one task and begins the next at the same instant. During a break, it resumes on that task. */
export async function switchTask(tx: Tx, taskName: string, at: Occasion): Promise<void> {
  const running = await readRunningSitting(tx);
  if (!running) throw new Refusal('The clock is not running.');
  const taskId = await addTask(tx, { clientId: running.clientId, name: taskName });
  await writeSitting(tx, workOn(running, taskId, at.now), at);
}

export async function setOnBreak(tx: Tx, onBreak: boolean, at: Occasion): Promise<void> {
  const running = await readRunningSitting(tx);
  if (!running) return;
  await writeSitting(
    tx,
    onBreak ? beginBreak(running, at.now) : workOn(running, lastSegment(running).taskId, at.now),
    at,
  );
}

/** The running sitting as a stop would leave it. */
export async function readAsStopped(
  db: Db,
  chosen: ChosenTimes | null,
  { now }: Occasion,
): Promise<Sitting | null> {
  const running = await readRunningSitting(db);
  if (!running) return null;
  return chosen ? clearOfSeconds(db, stopAt(running, chosen, now)) : stopNow(running, now);
}

/** Stops now, or at chosen times. Gives the stopped sitting, or null if it held nothing to keep. */
export async function stopClock(
  tx: Tx,
  chosen: ChosenTimes | null,
  at: Occasion,
): Promise<Sitting | null> {
  const stopped = await readAsStopped(tx, chosen, at);
  if (!stopped) return null;
  if (stopped.start === stopped.end && stopped.notes.length === 0) {
    await deleteSitting(tx, stopped.id);
    return null;
  }
  await writeSitting(tx, stopped, at);
  return stopped;
}
