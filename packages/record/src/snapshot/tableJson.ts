import { sql, type RawBuilder } from 'kysely';
import type { Db, Tx } from '../sql/database';
import { isIdColumn } from './columnRules';
import { onlyRow } from './onlyRow';
import type { Table } from './schema';

interface Tally {
  count: number;
  checksum: number;
}

/**
 * Adds up every number, date and amount, and the length of all text. Foreign keys guard the ids.
 * Released snapshots carry this sum, so it can never change.
 */
function tallyOf({ columns }: Table): RawBuilder<unknown> {
  const terms = columns.flatMap(({ name, type }, index) => {
    if (isIdColumn(name)) return [];
    const value = sql.id(name);
    const figure =
      type === 'TEXT'
        ? sql`CAST(replace(replace(${value}, '.', ''), '-', '') AS INTEGER) % 999983
            + length(${value}) + instr(${value}, '.')`
        : sql`CAST(${value} AS INTEGER) % 999983`;
    return sql`${sql.lit(index + 1)} * ifnull(${figure}, -1)`;
  });
  return sql`count(*) AS count, ifnull(sum(${sql.join([sql`1`, ...terms], sql` + `)}), 0) AS checksum`;
}

export function readTally(db: Db, table: Table): Promise<Tally> {
  return onlyRow(db, sql<Tally>`SELECT ${tallyOf(table)} FROM ${sql.id(table.name)}`);
}

const listOf = (names: readonly string[]): RawBuilder<unknown> =>
  sql.join(names.map(name => sql.id(name)));

export const columnNames = (table: Table): string[] => table.columns.map(column => column.name);

/** SQLite writes the JSON, off the JavaScript thread. The same rows always give the same text. */
export function readTableJson(db: Db, table: Table): Promise<Tally & { rowsJson: string }> {
  const key = table.columns.filter(column => column.pk > 0).sort((a, b) => a.pk - b.pk);
  const order = key.length > 0 ? key.map(column => column.name) : ['rowid'];
  return onlyRow(
    db,
    sql<Tally & { rowsJson: string }>`
      SELECT ${tallyOf(table)}, json_group_array(json_array(${listOf(columnNames(table))})) AS rowsJson
      FROM (SELECT * FROM ${sql.id(table.name)} ORDER BY ${listOf(order)})`,
  );
}

export async function insertJsonRows(
  tx: Tx,
  table: string,
  columns: readonly string[],
  rowsJson: string,
): Promise<void> {
  const values = columns.map((_, index) => sql`value ->> ${sql.lit(index)}`);
  await sql`
    INSERT INTO ${sql.id(table)} (${listOf(columns)})
    SELECT ${sql.join(values)} FROM json_each(${rowsJson})`.execute(tx);
}
