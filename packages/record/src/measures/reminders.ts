import { newId } from '@wagelight/core/id';
import { SILENT, skippableTurn } from '@wagelight/core/measures/measure';
import { scheduleSchema, type Schedule } from '@wagelight/core/measures/schedule';
import { checked } from '@wagelight/core/text';
import type { Instant, Moment } from '@wagelight/core/time/instant';
import { todayAt } from '@wagelight/core/time/zone';
import { sql } from 'kysely';
import { toBit } from '../sql/bit';
import type { Tx } from '../sql/database';
import { insertRows } from '../sql/insertRows';
import { readMeasure } from './readMeasures';
import { keepRule, requireRule } from './rules';

interface Settings {
  ruleId: string;
  isOn: boolean;
  schedule: Schedule;
}

/** Earlier settings are closed and kept, so a change never rewrites what had come due. */
async function beginSettings(
  tx: Tx,
  { ruleId, isOn, schedule }: Settings,
  now: Instant,
  start = now,
): Promise<void> {
  await keepRule(tx, ruleId);
  await tx
    .updateTable('reminders')
    .set({ start: sql<Instant>`min(start, ${now})`, end: now })
    .where('ruleId', '=', ruleId)
    .where('end', 'is', null)
    .execute();

  const id = newId();
  await tx
    .insertInto('reminders')
    .values({
      id,
      ruleId,
      start,
      isOn: toBit(isOn),
      repeat: schedule.repeat,
      weekday: schedule.repeat === 'weekly' ? schedule.weekday : null,
      dayOfMonth: schedule.repeat === 'monthly' ? schedule.dayOfMonth : null,
      hour: schedule.hour,
      minute: schedule.minute,
    })
    .execute();
  if (schedule.repeat === 'dates') {
    const rows = schedule.dates.map(monthAndDay => ({ reminderId: id, monthAndDay }));
    await insertRows(tx, 'reminderDates', rows);
  }
}

/** Takes the reminder back to its full words. What was done before stays listed. */
export async function startOver(tx: Tx, ruleId: string, at: Moment): Promise<void> {
  await keepRule(tx, ruleId, { countsFrom: todayAt(at) });
  await tx
    .updateTable('completions')
    .set({ isSetAside: 1 })
    .where('ruleId', '=', ruleId)
    .where('isSetAside', '=', 0)
    .execute();
}

/** Switching on a reminder that has faded away starts it over. */
export async function switchReminder(
  tx: Tx,
  { ruleId, isOn }: Omit<Settings, 'schedule'>,
  at: Moment,
): Promise<void> {
  const { schedule, onSince, level } = await readMeasure(tx, requireRule(ruleId));
  if (isOn === (onSince !== null)) return;
  await beginSettings(tx, { ruleId, isOn, schedule }, at.now);
  if (!isOn) return;
  if (level === SILENT) await startOver(tx, ruleId, at);
  else await keepRule(tx, ruleId, { countsFrom: todayAt(at) });
}

/** Leaves the reminder on or off, as it was. */
export async function setSchedule(
  tx: Tx,
  input: Omit<Settings, 'isOn'>,
  { now }: Moment,
): Promise<void> {
  const schedule = checked(scheduleSchema, input.schedule);
  const { rule, onSince } = await readMeasure(tx, requireRule(input.ruleId));
  await beginSettings(tx, { ruleId: rule.id, isOn: onSince !== null, schedule }, now);
}

/** Pauses the reminder until its next turn has passed, if the action was done for that turn. */
export async function skipReminder(tx: Tx, ruleId: string, at: Moment): Promise<void> {
  const measure = await readMeasure(tx, requireRule(ruleId));
  const turn = skippableTurn(measure, at);
  if (!turn) return;
  await beginSettings(tx, { ruleId, isOn: true, schedule: measure.schedule }, at.now, turn.at);
}

/** Takes back the skip of a turn that was still to come at `now`. */
export async function cancelSkip(
  tx: Tx,
  ruleId: string,
  { now }: Pick<Moment, 'now'>,
): Promise<void> {
  const pausedAt = sql`(SELECT max("end") FROM reminders WHERE ruleId = ${ruleId})`;
  await tx
    .updateTable('reminders')
    .set({ start: sql<Instant>`min(start, coalesce(${pausedAt}, start))` })
    .where('ruleId', '=', ruleId)
    .where('end', 'is', null)
    .where('start', '>', now)
    .execute();
}
