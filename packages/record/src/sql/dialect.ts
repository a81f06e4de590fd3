import {
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type QueryResult,
} from 'kysely';
import type { SqlDriver, SqlValue } from './driver';

const nothing = (): Promise<void> => Promise.resolve();

export function dialectOver(driver: SqlDriver): Dialect {
  const run = async (statement: string): Promise<void> => {
    await driver.execute(statement, []);
  };
  const connection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
      return { rows: (await driver.execute(sql, parameters as SqlValue[])) as Row[] };
    },
    streamQuery() {
      throw new Error('The SQL driver does not stream');
    },
  };

  return {
    createAdapter: () => new SqliteAdapter(),
    createIntrospector: db => new SqliteIntrospector(db),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createDriver: () => ({
      init: nothing,
      acquireConnection: () => Promise.resolve(connection),
      releaseConnection: nothing,
      beginTransaction: () => run('BEGIN IMMEDIATE'),
      commitTransaction: () => run('COMMIT'),
      // On a full disk SQLite has rolled back already, and saying so would hide the real error.
      rollbackTransaction: () => run('ROLLBACK').catch(nothing),
      destroy: () => driver.close(),
    }),
  };
}
