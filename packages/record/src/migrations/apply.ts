import { sql } from 'kysely';
import type { Db, Tx } from '../sql/database';
import { MIGRATIONS } from './all';

export async function readVersion(db: Db): Promise<number> {
  const { rows } = await sql<{ user_version: number }>`PRAGMA user_version`.execute(db);
  return rows[0]?.user_version ?? 0;
}

/** Takes the tables from one version to a later one. Records and snapshots both come this way. */
export async function applyMigrations(tx: Tx, from: number, to = MIGRATIONS.length): Promise<void> {
  for (const statement of MIGRATIONS.slice(from, to).flat()) await sql.raw(statement).execute(tx);
  await sql`PRAGMA user_version = ${sql.lit(to)}`.execute(tx);
}
