import loadSqlite, { type Database, type SAHPoolUtil } from '@sqlite.org/sqlite-wasm';
import type { SqlRow, SqlValue } from '@wagelight/record/sql/driver';
import { expose } from 'comlink';
import { waitForRelease } from './waitForRelease';

const FILE = '/record.sqlite';

/** The draft is in memory. A scenario is entered there, so a bad one costs nothing. */
export type DatabaseName = 'record' | 'draft';

// It would warn at each launch that it cannot set up a file system that we do not use.
Object.assign(globalThis, { sqlite3ApiConfig: { warn: console.debug } });

const sqlite = loadSqlite();
const pool: Promise<SAHPoolUtil> = navigator.storage
  .getDirectory()
  .then(waitForRelease)
  .then(async () => (await sqlite).installOpfsSAHPoolVfs({ initialCapacity: 4 }));

const connections = new Map<DatabaseName, Database>();

async function connection(name: DatabaseName): Promise<Database> {
  const [{ oo1 }, { OpfsSAHPoolDb }] = await Promise.all([sqlite, pool]);
  const database =
    connections.get(name) ?? (name === 'record' ? new OpfsSAHPoolDb(FILE) : new oo1.DB());
  connections.set(name, database);
  return database;
}

function close(name: DatabaseName): void {
  connections.get(name)?.close();
  connections.delete(name);
}

const databases = {
  close,
  async execute(name: DatabaseName, sql: string, params: readonly SqlValue[]): Promise<SqlRow[]> {
    return (await connection(name)).selectObjects(sql, params.length > 0 ? params : undefined);
  },
  async bytes(name: DatabaseName): Promise<Uint8Array> {
    return (await sqlite).capi.sqlite3_js_db_export(await connection(name));
  },
  async replaceRecord(bytes: Uint8Array | null): Promise<void> {
    const files = await pool;
    close('record');
    for (const name of files.getFileNames()) files.unlink(name);
    if (bytes) await files.importDb(FILE, bytes);
  },
};

export type Databases = typeof databases;

expose(databases);
