import { RULES } from '@wagelight/content/rules/rules';
import { newId } from '@wagelight/core/id';
import { Refusal } from '@wagelight/core/refusal';
import { checked } from '@wagelight/core/text';
import { addDays, dayField, type Day } from '@wagelight/core/time/calendar';
import { SECOND, type Moment } from '@wagelight/core/time/instant';
import { startOfDay, todayAt } from '@wagelight/core/time/zone';
import type { Tx } from '../sql/database';
import { addCompletion, undoCompletion } from './completions';

interface Sighting {
  ruleId: string;
  day: Day;
}

function idsSeenWith(ruleId: string): string[] {
  return [ruleId, ...RULES.filter(rule => rule.action?.seenWith === ruleId).map(rule => rule.id)];
}

/** The app saw a rule's action done on `day`, which may be in the past. */
export async function noticeRuleDone(tx: Tx, sighting: Sighting, moment: Moment): Promise<void> {
  const day = checked(dayField, sighting.day);
  if (day > todayAt(moment)) throw new Refusal('Choose today or an earlier date.');
  const { now, zone } = moment;
  // The hour of a past day is unknown. Taking its end lets that day's reminder count as a prompt.
  const at = Math.min(now, startOfDay(addDays(day, 1), zone) - SECOND);

  for (const ruleId of idsSeenWith(sighting.ruleId)) {
    const own = await tx
      .selectFrom('rules')
      .select('countsFrom')
      .where('id', '=', ruleId)
      .executeTakeFirst();
    // Catching up on old reports must not silence a reminder that the user has just asked for.
    const isSetAside = day < (own?.countsFrom ?? day);
    await addCompletion(tx, { id: newId(), ruleId, how: 'seen', day, at, zone, isSetAside });
  }
}

/** Takes a sighting back, as when the only report of that day is deleted or given another date. */
export async function forgetRuleDone(tx: Tx, { ruleId, day }: Sighting): Promise<void> {
  const sightings = await tx
    .selectFrom('completions')
    .select('id')
    .where('ruleId', 'in', idsSeenWith(ruleId))
    .where('day', '=', day)
    .where('how', '=', 'seen')
    .execute();
  for (const { id } of sightings) await undoCompletion(tx, id);
}
