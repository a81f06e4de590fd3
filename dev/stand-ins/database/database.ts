import type { SqlDriver, SqlRow, SqlValue } from '@wagelight/record/sql/driver';
import { wrap } from 'comlink';
import { nativeCall } from '../phone/calls';
import type { Databases } from './worker';

const WRITE = /\b(insert|update|delete|create|alter|drop|vacuum)\s/i;

const databases = wrap<Databases>(
  new Worker(new URL('./worker.ts', import.meta.url), { type: 'module' }),
);

/** What the app has run since it was launched. */
export const statements: string[] = [];

const driver: SqlDriver = {
  execute(sql, params) {
    statements.push(sql);
    return nativeCall(WRITE.test(sql) ? 'databaseWrites' : null, () =>
      databases.execute('record', sql, params),
    );
  },
  close: () => databases.close('record'),
};

export function openDatabase(): Promise<SqlDriver> {
  return nativeCall('databaseOpen', () => driver);
}

/** Runs a statement behind the app's back. */
export function inspectDatabase(sql: string, params: readonly SqlValue[]): Promise<SqlRow[]> {
  return databases.execute('record', sql, params);
}

export function databaseBytes(): Promise<Uint8Array> {
  return databases.bytes('record');
}

/** Null leaves no file at all. */
export function replaceDatabase(bytes: Uint8Array | null): Promise<void> {
  return databases.replaceRecord(bytes);
}

/** The file that `fill` makes of an empty database. The app's own is not touched. */
export async function draftDatabase<Result>(
  fill: (draft: SqlDriver) => Promise<Result>,
): Promise<{ bytes: Uint8Array; result: Result }> {
  const close = (): Promise<void> => databases.close('draft');
  try {
    const result = await fill({
      execute: (sql, params) => databases.execute('draft', sql, params),
      close,
    });
    return { bytes: await databases.bytes('draft'), result };
  } finally {
    await close();
  }
}
