import { sumBy } from '@wagelight/core/collections';
import { totalRows, type RowCounts } from '@wagelight/core/copies/contents';
import { Refusal } from '@wagelight/core/refusal';
import type { Instant } from '@wagelight/core/time/instant';
import { z } from 'zod';
import { MIGRATIONS } from '../migrations/all';
import { readVersion } from '../migrations/apply';
import type { Db } from '../sql/database';
import { EARLIEST, LATEST } from './columnRules';
import { COPY_PROBLEMS, damaged } from './refusals';
import { readCopiedTables } from './schema';
import { columnNames, readTableJson } from './tableJson';

const FORMAT = 'wagelight-record';

const ROWS_PER_BATCH = 2000;

/** Held as text, the rows take less memory and give the garbage collector nothing to walk. */
function inBatches(rows: unknown[]): { json: string; size: number }[] {
  return Array.from({ length: Math.ceil(rows.length / ROWS_PER_BATCH) }, (_, index) => {
    const batch = rows.slice(index * ROWS_PER_BATCH, (index + 1) * ROWS_PER_BATCH);
    return { json: JSON.stringify(batch), size: batch.length };
  });
}

const headSchema = z.object({ format: z.literal(FORMAT), version: z.int().min(1) });

const snapshotSchema = headSchema.extend({
  savedAt: z.int().min(EARLIEST).max(LATEST),
  tables: z.record(
    z.string(),
    z
      .object({
        columns: z.array(z.string()),
        count: z.int(),
        checksum: z.int(),
        // SQLite checks the rows far faster than zod could.
        rows: z.custom<unknown[]>(Array.isArray),
      })
      .transform(({ rows, ...table }) => ({ ...table, batches: inBatches(rows) })),
  ),
});

export type ParsedSnapshot = z.infer<typeof snapshotSchema> & { counts: RowCounts };

export interface Snapshot {
  json: string;
  counts: RowCounts;
  /** Whether a copy holds just this record, whenever it was saved. */
  isSameAs(copyJson: string): boolean;
}

export async function readSnapshot(db: Db, savedAt: Instant): Promise<Snapshot> {
  const counts: RowCounts = {};
  const entries: string[] = [];
  for (const table of await readCopiedTables(db)) {
    const { count, checksum, rowsJson } = await readTableJson(db, table);
    counts[table.name] = count;
    entries.push(
      `"${table.name}":{"columns":${JSON.stringify(columnNames(table))},"count":${count},"checksum":${checksum},"rows":${rowsJson}}`,
    );
  }
  const tables = `"tables":{\n${entries.join(',\n')}\n}}`;
  return {
    json: `{"format":"${FORMAT}","version":${await readVersion(db)},"savedAt":${savedAt},${tables}`,
    counts,
    isSameAs: copyJson => copyJson.slice(-tables.length) === tables,
  };
}

function parseJson(text: string): unknown {
  if (text === '') throw new Refusal(COPY_PROBLEMS.empty);
  try {
    return JSON.parse(text);
  } catch {
    throw new Refusal(COPY_PROBLEMS[text.startsWith('{') ? 'cut-off' : 'foreign']);
  }
}

/** Checks the outline. The rows are checked as they are restored. */
export function parseSnapshot(json: string): ParsedSnapshot {
  // Trimming also drops the byte-order mark that an editor may have added.
  const file = parseJson(json.trim());
  const head = headSchema.safeParse(file).data;
  if (!head) throw new Refusal(COPY_PROBLEMS.foreign);
  if (head.version > MIGRATIONS.length) throw new Refusal(COPY_PROBLEMS.newer);

  const snapshot = snapshotSchema.safeParse(file).data;
  if (!snapshot) throw damaged('part of it is missing');
  const counts = Object.entries(snapshot.tables).map(
    ([name, { batches }]) => [name, sumBy(batches, batch => batch.size)] as const,
  );
  return { ...snapshot, counts: Object.fromEntries(counts) };
}

/** The same for a file. The app never saves an empty record, so such a file is no copy of one. */
export function parseCopy(json: string): ParsedSnapshot {
  const snapshot = parseSnapshot(json);
  if (totalRows(snapshot.counts) === 0) throw new Refusal(COPY_PROBLEMS.empty);
  return snapshot;
}
