import { sql } from 'kysely';
import { applyMigrations } from '../migrations/apply';
import type { Db, Tx } from '../sql/database';

export async function dropEverything(tx: Tx): Promise<void> {
  // Until the commit, so that tables can be dropped and filled in any order.
  await sql`PRAGMA defer_foreign_keys = ON`.execute(tx);
  // Latest first, which leaves nothing for a parent table's cascade to visit.
  const { rows } = await sql<{ type: string; name: string }>`
    SELECT type, name FROM sqlite_schema
    WHERE type IN ('table', 'view') AND name NOT GLOB 'sqlite_*' ORDER BY rowid DESC`.execute(tx);
  for (const { type, name } of rows) await sql`DROP ${sql.raw(type)} ${sql.id(name)}`.execute(tx);
}

/** Leaves the tables as on a fresh install. `secure_delete` overwrites what they held. */
export async function eraseRecord(tx: Tx): Promise<void> {
  await dropEverything(tx);
  await applyMigrations(tx, 0);
}

/** Cuts the free pages off the file. It cannot run inside a transaction. */
export async function shrinkFile(db: Db): Promise<void> {
  await sql`VACUUM`.execute(db);
}
