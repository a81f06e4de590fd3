import { sql, type RawBuilder } from 'kysely';
import type { Tx } from '../sql/database';
import { kindOf, VALUE_RULES } from './columnRules';
import { damaged } from './refusals';
import { readCopiedTables } from './schema';

const overlapsIn = (table: string): RawBuilder<unknown> => sql`
  SELECT 1 FROM (
    SELECT "end", lead(start) OVER (ORDER BY start) AS nextStart
    FROM ${sql.id(table)} WHERE "end" IS NOT start
  ) WHERE nextStart < ifnull("end", nextStart + 1)`;

/** What the commands hold true and the tables' own constraints cannot. Each finds a breach. */
const BREACHES: Record<string, RawBuilder<unknown>> = {
  'an entry belongs to something that is not in it': sql`SELECT 1 FROM pragma_foreign_key_check`,
  'a client has no rate': sql`
    SELECT 1 FROM clients WHERE id NOT IN (SELECT clientId FROM rates)`,
  'two sittings overlap': overlapsIn('sittings'),
  'two fasts overlap': overlapsIn('fasts'),
  'a reminder has no dates': sql`
    SELECT 1 FROM reminders
    WHERE repeat = 'dates' AND id NOT IN (SELECT reminderId FROM reminderDates)`,
  // Loose, because two phones may disagree about a zone's rules.
  'a note is under the wrong day': sql`
    SELECT 1 FROM notes WHERE abs(julianday(day) - julianday(date(start / 1000, 'unixepoch'))) > 1`,
};

async function refuseIfAny(tx: Tx, breach: RawBuilder<unknown>, detail: string): Promise<void> {
  const { rows } = await sql`${breach} LIMIT 1`.execute(tx);
  if (rows.length > 0) throw damaged(detail);
}

export async function refuseInconsistency(tx: Tx): Promise<void> {
  for (const table of await readCopiedTables(tx)) {
    for (const column of table.columns) {
      const kind = kindOf(table.name, column.name);
      if (kind === undefined || kind === 'other') continue;
      const { holds, problem } = VALUE_RULES[kind];
      const value = sql.id(column.name);
      await refuseIfAny(
        tx,
        sql`SELECT 1 FROM ${sql.id(table.name)} WHERE ${value} NOT NULL AND NOT (${holds(value)})`,
        problem,
      );
    }
  }
  for (const [detail, breach] of Object.entries(BREACHES)) await refuseIfAny(tx, breach, detail);
}
