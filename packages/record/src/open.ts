import { Refusal } from '@wagelight/core/refusal';
import type { Occasion } from '@wagelight/core/time/entered';
import { Kysely } from 'kysely';
import { MIGRATIONS } from './migrations/all';
import { applyMigrations, readVersion } from './migrations/apply';
import type { Command, Db, Query, Tables } from './sql/database';
import { dialectOver } from './sql/dialect';
import type { SqlDriver } from './sql/driver';

/** The user's record. Commands and queries take turns, so neither sees the other half done. */
export interface OpenRecord {
  /** This opening made the file, as on the first launch after an install. */
  isNew: boolean;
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

async function migrate(db: Db, version: number): Promise<void> {
  if (version === MIGRATIONS.length) return;
  if (version > MIGRATIONS.length) {
    throw new Refusal(
      'This record was saved by a newer version of Wagelight. Update the app to open it.',
    );
  }
  await db.transaction().execute(tx => applyMigrations(tx, version));
}

/** Opens the record and brings its tables up to date. One that will not open is left as it is. */
export async function openRecord(driver: SqlDriver): Promise<OpenRecord> {
  const db = new Kysely<Tables>({ dialect: dialectOver(driver) });
  let version: number;
  try {
    for (const setting of CONNECTION_SETTINGS) await driver.execute(setting, []);
    version = await readVersion(db);
    await migrate(db, version);
  } catch (error) {
    await driver.close();
    throw error;
  }

  const listeners = new Set<() => void>();
  return {
    isNew: version === 0,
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
