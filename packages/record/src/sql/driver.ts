export type SqlValue = string | number | null;
export type SqlRow = Record<string, unknown>;

/** One open SQLite connection. The record makes one call at a time, each with one statement. */
export interface SqlDriver {
  execute(sql: string, params: readonly SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}
