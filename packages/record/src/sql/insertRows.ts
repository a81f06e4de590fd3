import type { InsertObject } from 'kysely';
import type { Tables, Tx } from './database';

/** Well inside SQLite's 32,766 parameters for the widest table. */
const ROWS_PER_STATEMENT = 500;

/** Inserts any number of rows, including none. */
export async function insertRows<Table extends keyof Tables>(
  tx: Tx,
  table: Table,
  rows: readonly InsertObject<Tables, Table>[],
): Promise<void> {
  for (let index = 0; index < rows.length; index += ROWS_PER_STATEMENT) {
    await tx
      .insertInto(table)
      .values(rows.slice(index, index + ROWS_PER_STATEMENT))
      .execute();
  }
}
