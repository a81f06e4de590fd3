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
import { transactionsOver } from './transactions';

const nothing = (): Promise<void> => Promise.resolve();

export function dialectOver(driver: SqlDriver): Dialect {
  const guarded = transactionsOver(driver);
  const connection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
      return { rows: (await guarded.execute(sql, parameters as SqlValue[])) as Row[] };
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
      beginTransaction: () => guarded.begin(),
      commitTransaction: () => guarded.commit(),
      rollbackTransaction: () => guarded.rollBack(),
      destroy: () => driver.close(),
    }),
  };
}
