import { findRule } from '@wagelight/content/rules/rules';
import type { ReminderSpan } from '@wagelight/core/measures/completions';
import type { Rule } from '@wagelight/core/measures/rule';
import type { Schedule } from '@wagelight/core/measures/schedule';
import { MONDAY } from '@wagelight/core/time/calendar';
import { sql } from 'kysely';
import type { Db } from '../sql/database';
import { prepared, type Slots } from '../sql/prepared';
import type { ReminderRow } from './tables';

export interface Reminder extends ReminderSpan {
  rule: Rule;
  isOn: boolean;
}

type DatedRow = ReminderRow & { dates: string | null };

const datesColumn = sql<string | null>`(
  SELECT group_concat(monthAndDay) FROM reminderDates WHERE reminderId = reminders.id
)`.as('dates');

const selectPresent = prepared(db =>
  db
    .selectFrom('reminders')
    .selectAll()
    .select(datesColumn)
    .where('end', 'is', null)
    .orderBy('ruleId'),
);

const selectSwitchedOn = prepared((db, slot: Slots<{ ruleId: string }>) =>
  db
    .selectFrom('reminders')
    .selectAll()
    .select(datesColumn)
    .where('ruleId', '=', slot.ruleId)
    .where('isOn', '=', 1),
);

function toSchedule({ repeat, weekday, dayOfMonth, dates, hour, minute }: DatedRow): Schedule {
  switch (repeat) {
    case 'daily':
      return { repeat, hour, minute };
    case 'weekly':
      return { repeat, weekday: weekday ?? MONDAY, hour, minute };
    case 'monthly':
      return { repeat, dayOfMonth: dayOfMonth ?? 1, hour, minute };
    case 'dates':
      return { repeat, dates: dates?.split(',').sort() ?? [], hour, minute };
  }
}

/** Rows of a rule that this version lacks stay in the record, unused. */
function toReminders(rows: readonly DatedRow[]): Reminder[] {
  return rows.flatMap(row => {
    const rule = findRule(row.ruleId);
    const { start, end, isOn } = row;
    return rule ? [{ rule, start, end, isOn: isOn === 1, schedule: toSchedule(row) }] : [];
  });
}

/** The present settings of each reminder that the user has touched, on or off. */
export async function readReminders(db: Db): Promise<Reminder[]> {
  return toReminders(await selectPresent(db, {}));
}

/** Every stretch of time in which a rule's reminder has been on. */
export async function readReminderSpans(db: Db, ruleId: string): Promise<ReminderSpan[]> {
  return toReminders(await selectSwitchedOn(db, { ruleId }));
}
