import { count } from '../text';

/** How many rows a record holds, by table. */
export type RowCounts = Partial<Record<string, number>>;

/** The tables that a user would know a copy by. */
export const NAMED_TABLES: Record<string, [singular: string, plural?: string]> = {
  sittings: ['sitting'],
  clients: ['client'],
  paychecks: ['paycheck'],
  fasts: ['fast'],
  journalEntries: ['journal entry', 'journal entries'],
};

/** "a, b and c" */
export function inWords(items: readonly string[]): string {
  return [items.slice(0, -1).join(', '), ...items.slice(-1)].filter(Boolean).join(' and ');
}

/** "200 sittings, 2 clients and 1 paycheck" */
export function describeContents(counts: RowCounts): string {
  return inWords(
    Object.entries(NAMED_TABLES)
      .filter(([table]) => table === 'sittings' || counts[table])
      .map(([table, words]) => count(counts[table] ?? 0, ...words)),
  );
}

export function totalRows(counts: RowCounts): number {
  return Object.values(counts).reduce<number>((sum, rows = 0) => sum + rows, 0);
}
