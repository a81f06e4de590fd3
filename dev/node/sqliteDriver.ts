import { memoize } from '@wagelight/core/collections';
import type { SqlDriver, SqlRow, SqlValue } from '@wagelight/record/sql/driver';
import Database from 'better-sqlite3';

interface Options {
  keepStatements?: boolean;
}

/** Real SQLite under Node. Like the phone's driver, it prepares each statement anew by default. */
export function openNodeDatabase(path = ':memory:', options?: Options): SqlDriver {
  return driverOver(new Database(path), options);
}

export function driverOver(
  database: Database.Database,
  { keepStatements }: Options = {},
): SqlDriver {
  // The phone's driver starts with them off, and the record must not rely on ours.
  database.pragma('foreign_keys = OFF');

  const prepare = (sql: string): Database.Statement<[readonly SqlValue[]], SqlRow> =>
    database.prepare(sql);
  const statementFor = keepStatements ? memoize(prepare) : prepare;

  const execute = (sql: string, params: readonly SqlValue[]): SqlRow[] => {
    const statement = statementFor(sql);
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
