import { groupBy } from '@wagelight/core/collections';
import { sql } from 'kysely';
import type { Db } from '../sql/database';
import { prepared } from '../sql/prepared';

interface Column {
  name: string;
  type: string;
  /** Its place in the primary key, from 1, or 0. */
  pk: number;
}

export interface Table {
  name: string;
  columns: Column[];
}

/** Consent is given on each phone, and chats stay on the phone where they were held. */
export const staysOnPhone = (table: Table): boolean => table.name.startsWith('coach');

/** Rebuilt from the sittings. */
const isDerived = (table: Table): boolean => table.name === 'slices';

/** The tables that the database has now, in the order they were made. */
export async function readTables(db: Db): Promise<Table[]> {
  const { rows } = await sql<Column & { tableName: string }>`
    SELECT t.name AS tableName, c.name, c.type, c.pk
    FROM sqlite_schema t, pragma_table_info(t.name) c
    WHERE t.type = 'table' AND t.name NOT GLOB 'sqlite_*'
    ORDER BY t.rowid, c.cid`.execute(db);
  return [...groupBy(rows, row => row.tableName)].map(([name, columns]) => ({ name, columns }));
}

/** A table is in the snapshot unless this file says why not. */
export async function readCopiedTables(db: Db): Promise<Table[]> {
  return (await readTables(db)).filter(table => !staysOnPhone(table) && !isDerived(table));
}

const selectAnyClient = prepared(db => db.selectFrom('clients').select('id').limit(1));

export async function readIsEmpty(db: Db): Promise<boolean> {
  // Today asks after every change, and nearly every record has a client.
  if ((await selectAnyClient(db, {})).length > 0) return false;
  const anyRow = (await readCopiedTables(db)).map(({ name }) => sql`SELECT 1 FROM ${sql.id(name)}`);
  const { rows } = await sql`${sql.join(anyRow, sql` UNION ALL `)} LIMIT 1`.execute(db);
  return rows.length === 0;
}
