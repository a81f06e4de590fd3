import { Refusal } from '@wagelight/core/refusal';
import type { Occasion } from '@wagelight/core/time/entered';
import { Kysely, sql } from 'kysely';
import { MIGRATIONS } from './migrations/all';
import type { Command, Db, Query, Tables } from './sql/database';
import { dialectOver } from './sql/dialect';
import type { SqlDriver } from './sql/driver';

/** The user's record. Commands and queries take turns, so neither sees the other half done. */
export interface OpenRecord {
  /** Runs the command as one transaction. */
  run<Input, Output>(command: Command<Input, Output>, input: Input, at: Occasion): Promise<Output>;
  read<Args extends unknown[], Result>(query: Query<Args, Result>, ...args: Args): Promise<Result>;
  /** Calls `listener` after each committed command, until the returned function is called. */
  onChange(listener: () => void): () => void;
  close(): Promise<void>;
}

const CONNECTION_SETTINGS = [
  'PRAGMA foreign_keys = ON',
  // Deleted text is overwritten, not left in free pages.
  'PRAGMA secure_delete = ON',
  // On an iPhone a plain fsync does not outlast a dead battery.
  'PRAGMA fullfsync = ON',
  'PRAGMA synchronous = EXTRA',
];

/** "WAGE" in ASCII. In the file's header, it tells a record from any other SQLite database. */
const APPLICATION_ID = 0x57414745;

/** How many migrations the file has had. */
async function readVersion(db: Db): Promise<number> {
  const { rows } = await sql<{ owner: number; version: number; objects: number }>`
    SELECT application_id AS owner, user_version AS version,
      (SELECT count(*) FROM sqlite_schema) AS objects
    FROM pragma_application_id, pragma_user_version`.execute(db);
  const [file] = rows;
  if (file?.owner === APPLICATION_ID && file.version > 0) return file.version;
  if (file?.owner === 0 && file.version === 0 && file.objects === 0) return 0;
  throw new Refusal('This file is not a Wagelight record.');
}

async function migrate(db: Db): Promise<void> {
  const version = await readVersion(db);
  if (version === MIGRATIONS.length) return;
  if (version > MIGRATIONS.length) {
    throw new Refusal(
      'This record was saved by a newer version of Wagelight. Update the app to open it.',
    );
  }
  await db.transaction().execute(async tx => {
    for (const statement of MIGRATIONS.slice(version).flat()) await sql.raw(statement).execute(tx);
    await sql`PRAGMA application_id = ${sql.lit(APPLICATION_ID)}`.execute(tx);
    await sql`PRAGMA user_version = ${sql.lit(MIGRATIONS.length)}`.execute(tx);
  });
}

/** Opens the record and brings its tables up to date. One that will not open is left as it is. */
export async function openRecord(driver: SqlDriver): Promise<OpenRecord> {
  const db = new Kysely<Tables>({ dialect: dialectOver(driver) });
  try {
    for (const setting of CONNECTION_SETTINGS) await driver.execute(setting, []);
    await migrate(db);
  } catch (error) {
    await driver.close();
    throw error;
  }

  const listeners = new Set<() => void>();
  return {
    async run(command, input, at) {
      const output = await db.transaction().execute(tx => command(tx, input, at));
      // The command is saved by now, and a listener's fault must not make it look failed.
      for (const listener of listeners) void Promise.resolve().then(listener);
      return output;
    },
    read: (query, ...args) => db.connection().execute(connection => query(connection, ...args)),
    onChange(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    close: () => db.connection().execute(() => driver.close()),
  };
}
