import type { RawBuilder } from 'kysely';
import type { Db } from '../sql/database';

/** For totals, which always come as one row. */
export async function onlyRow<Row>(db: Db, query: RawBuilder<Row>): Promise<Row> {
  const [row] = (await query.execute(db)).rows;
  if (!row) throw new Error('A total gave no row');
  return row;
}
