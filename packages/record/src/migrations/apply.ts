import { Refusal } from '@wagelight/core/refusal';
import { sql } from 'kysely';
import type { Db, Tx } from '../sql/database';
import { MIGRATIONS } from './all';

/** "WAGE" in ASCII. In the file's header, it tells a record from any other SQLite database. */
const APPLICATION_ID = 0x57414745;

/** How many migrations the file has had. */
export async function readVersion(db: Db): Promise<number> {
  const { rows } = await sql<{ owner: number; version: number; objects: number }>`
    SELECT application_id AS owner, user_version AS version,
      (SELECT count(*) FROM sqlite_schema) AS objects
    FROM pragma_application_id, pragma_user_version`.execute(db);
  const [file] = rows;
  if (file?.owner === APPLICATION_ID && file.version > 0) return file.version;
  if (file?.owner === 0 && file.version === 0 && file.objects === 0) return 0;
  throw new Refusal('This file is not a Wagelight record.');
}

/** Takes the tables from one version to a later one. Records and snapshots both come this way. */
export async function applyMigrations(tx: Tx, from: number, to = MIGRATIONS.length): Promise<void> {
  for (const statement of MIGRATIONS.slice(from, to).flat()) await sql.raw(statement).execute(tx);
  await sql`PRAGMA application_id = ${sql.lit(APPLICATION_ID)}`.execute(tx);
  await sql`PRAGMA user_version = ${sql.lit(to)}`.execute(tx);
}
