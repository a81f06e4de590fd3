import {
  activeFast,
  finishTime,
  goalHoursField,
  goalTime,
  type Fast,
} from '@wagelight/core/fasting/fast';
import { summarizeFast } from '@wagelight/core/fasting/words';
import { newId, type Id } from '@wagelight/core/id';
import { Refusal } from '@wagelight/core/refusal';
import { checked } from '@wagelight/core/text';
import { dayField } from '@wagelight/core/time/calendar';
import type { Occasion } from '@wagelight/core/time/entered';
import { dayOf, offsetMinutes } from '@wagelight/core/time/zone';
import { toBit } from '../sql/bit';
import type { Tx } from '../sql/database';
import { AFTER_EVERYTHING } from './paging';
import { readFastsBefore, readLatestFast } from './readFasts';

/** A fast with no end clashes with every later one, so it is always the latest. */
async function refuseClash(tx: Tx, fast: Fast, at: Occasion): Promise<void> {
  const earlier = await readFastsBefore(tx, fast.end ?? AFTER_EVERYTHING, 2);
  const nearest = earlier.find(({ id }) => id !== fast.id);
  if (!nearest || (nearest.start < fast.start && (nearest.end ?? Infinity) <= fast.start)) return;
  const { started, finish } = summarizeFast(nearest, at);
  throw new Refusal(
    `That clashes with your fast from ${started} to ${finish}. Change the times of one of them.`,
  );
}

async function writeFast(tx: Tx, fast: Fast, at: Occasion): Promise<void> {
  const { id, start, end, zone } = fast;
  const goalHours = checked(goalHoursField, fast.goalHours);
  checked(dayField, dayOf(start, zone));
  if (end !== null && end < start) throw new Refusal('The end is before the start.', 'end');
  await refuseClash(tx, fast, at);

  const row = { goalHours, start, end, zone, offsetMinutes: offsetMinutes(start, zone) };
  await tx
    .insertInto('fasts')
    .values({ id, ...row })
    .onConflict(conflict => conflict.column('id').doUpdateSet(row))
    .execute();

  // An entry belongs to whichever fast now holds its time.
  await tx.updateTable('journalEntries').set({ fastId: null }).where('fastId', '=', id).execute();
  await tx
    .updateTable('journalEntries')
    .set({ fastId: id })
    .where('createdAt', '>=', start)
    .where('createdAt', '<', finishTime(fast))
    .execute();
}

export async function startFast(tx: Tx, goalHours: number, at: Occasion): Promise<Fast> {
  const latest = await readLatestFast(tx);
  if (activeFast(latest, at.now)) throw new Refusal('A fast is already under way. End it first.');
  if (latest?.end === null) await writeFast(tx, { ...latest, end: goalTime(latest) }, at);
  // One that was started and ended in this same second holds nothing.
  if (latest?.start === at.now && latest.end === at.now) await deleteFast(tx, latest.id);

  const fast = { id: newId(), goalHours, zone: at.zone, start: at.now, end: null };
  await writeFast(tx, fast, at);
  return fast;
}

/** Does nothing to a fast that has reached its goal. */
export async function endFast(tx: Tx, id: Id, at: Occasion): Promise<void> {
  const fast = activeFast(await readLatestFast(tx), at.now);
  if (fast?.id === id) await writeFast(tx, { ...fast, end: at.now }, at);
}

export async function correctFast(tx: Tx, fast: Fast, at: Occasion): Promise<void> {
  const saved = await tx
    .selectFrom('fasts')
    .select(['start', 'end'])
    .where('id', '=', fast.id)
    .executeTakeFirst();
  if (!saved) throw new Refusal('That fast has been deleted.');
  for (const field of ['start', 'end'] as const) {
    if (fast[field] !== saved[field] && (fast[field] ?? 0) > at.now)
      throw new Refusal('That time has not come yet.', field);
  }
  await writeFast(tx, fast, at);
}

/** Its journal entries stay. */
export async function deleteFast(tx: Tx, id: Id): Promise<void> {
  await tx.deleteFrom('fasts').where('id', '=', id).execute();
}

export async function setGoalAlert(tx: Tx, isOn: boolean): Promise<void> {
  await tx
    .replaceInto('fastSettings')
    .values({ id: 1, alertAtGoal: toBit(isOn) })
    .execute();
}
