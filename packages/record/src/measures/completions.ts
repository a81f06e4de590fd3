import { newId, type Id } from '@wagelight/core/id';
import { judge, type Completion, type Verdict } from '@wagelight/core/measures/completions';
import type { Level } from '@wagelight/core/measures/measure';
import type { Day } from '@wagelight/core/time/calendar';
import type { Moment } from '@wagelight/core/time/instant';
import { offsetMinutes, todayAt } from '@wagelight/core/time/zone';
import { sql } from 'kysely';
import { toBit } from '../sql/bit';
import type { Tx } from '../sql/database';
import { withUsableZone } from '../sql/withUsableZone';
import { readMeasure } from './readMeasures';
import { readReminderSpans } from './readReminders';
import { cancelSkip } from './reminders';
import { keepRule, requireRule } from './rules';

/** Works out the verdicts from `day` on. Each depends on the completion before it. */
async function judgeFrom(tx: Tx, ruleId: string, day: Day): Promise<void> {
  const dayDoneBefore = sql<Day>`coalesce(
    (SELECT max(day) FROM completions WHERE ruleId = ${ruleId} AND day < ${day}), ${day}
  )`;
  const rows = await tx
    .selectFrom('completions')
    .selectAll()
    .where('ruleId', '=', ruleId)
    .where('day', '>=', dayDoneBefore)
    .orderBy('day')
    .orderBy('at')
    .orderBy('id')
    .execute();
  const completions = rows.map(withUsableZone);

  for (const { completion, verdict } of judge(completions, await readReminderSpans(tx, ruleId))) {
    if (completion.day < day || completion.verdict === verdict) continue;
    await tx.updateTable('completions').set({ verdict }).where('id', '=', completion.id).execute();
  }
}

/** A second sighting on one day adds nothing. */
export async function addCompletion(
  tx: Tx,
  completion: Completion & { id: Id; ruleId: string; isSetAside: boolean },
): Promise<void> {
  await keepRule(tx, completion.ruleId);
  await tx
    .insertInto('completions')
    .values({
      ...completion,
      offsetMinutes: offsetMinutes(completion.at, completion.zone),
      verdict: 'prompted',
      isSetAside: toBit(completion.isSetAside),
    })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  await judgeFrom(tx, completion.ruleId, completion.day);
}

export interface Marked {
  id: Id;
  verdict: Verdict;
  /** The level that it left the reminder at. */
  level: Level;
}

/** "I did this". */
export async function markDone(tx: Tx, ruleId: string, at: Moment): Promise<Marked> {
  const id = newId();
  await addCompletion(tx, {
    id,
    ruleId,
    how: 'tapped',
    day: todayAt(at),
    at: at.now,
    zone: at.zone,
    isSetAside: false,
  });
  const { verdict } = await tx
    .selectFrom('completions')
    .select('verdict')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const { level } = await readMeasure(tx, requireRule(ruleId));
  return { id, verdict, level };
}

export async function undoCompletion(tx: Tx, id: Id): Promise<void> {
  const undone = await tx
    .selectFrom('completions')
    .select(['ruleId', 'day', 'at'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (!undone) return;
  await tx.deleteFrom('completions').where('id', '=', id).execute();
  await cancelSkip(tx, undone.ruleId, { now: undone.at });
  await judgeFrom(tx, undone.ruleId, undone.day);
}
