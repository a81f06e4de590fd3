import type { SqlDriver } from './driver';

export interface Transactions extends Pick<SqlDriver, 'execute'> {
  begin(): Promise<void>;
  commit(): Promise<void>;
  /** Never rejects, which would hide the error that led to it. */
  rollBack(): Promise<void>;
}

/** Keeps transactions whole when a statement fails, whichever it is. */
export function transactionsOver(driver: SqlDriver): Transactions {
  /** In doubt, a transaction may still be open, with rows that were never saved. */
  let state: 'idle' | 'open' | 'in-doubt' | { failure: unknown } = 'idle';

  async function settleDoubt(): Promise<void> {
    // ROLLBACK fails if there is no transaction, so first make sure that there is one.
    await driver.execute('BEGIN', []).catch(() => undefined);
    await driver.execute('ROLLBACK', []);
    state = 'idle';
  }

  const execute: SqlDriver['execute'] = async (sql, params) => {
    if (state === 'in-doubt') await settleDoubt();
    // SQLite may have rolled back by itself, and would then save the next statement on its own.
    if (typeof state === 'object') throw state.failure;
    try {
      return await driver.execute(sql, params);
    } catch (failure) {
      if (state === 'open') state = { failure };
      throw failure;
    }
  };

  return {
    execute,
    async begin() {
      try {
        await execute('BEGIN IMMEDIATE', []);
        state = 'open';
      } catch (error) {
        state = 'in-doubt';
        await settleDoubt().catch(() => undefined);
        throw error;
      }
    },
    async commit() {
      await execute('COMMIT', []);
      state = 'idle';
    },
    async rollBack() {
      try {
        await driver.execute('ROLLBACK', []);
        state = 'idle';
      } catch {
        state = 'in-doubt';
      }
    },
  };
}
