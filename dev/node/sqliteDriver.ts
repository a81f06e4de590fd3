import type { SqlDriver, SqlRow, SqlValue } from '@wagelight/record/sql/driver';
import Database from 'better-sqlite3';

/** Real SQLite under Node. Like the phone's driver, it prepares each statement anew. */
export function openNodeDatabase(path = ':memory:'): SqlDriver {
  const database = new Database(path);
  // The phone's driver starts with them off, and the record must not rely on ours.
  database.pragma('foreign_keys = OFF');

  const execute = (sql: string, params: readonly SqlValue[]): SqlRow[] => {
    const statement = database.prepare<[readonly SqlValue[]], SqlRow>(sql);
    if (statement.reader) return statement.all(params);
    statement.run(params);
    return [];
  };

  return {
    execute: (sql, params) => new Promise(resolve => resolve(execute(sql, params))),
    close() {
      database.close();
      return Promise.resolve();
    },
  };
}
