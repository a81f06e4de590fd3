import { totalRows } from '@wagelight/core/copies/contents';
import { sql } from 'kysely';
import { applyMigrations } from '../migrations/apply';
import type { Tx } from '../sql/database';
import { refuseInconsistency } from './checks';
import { dropEverything } from './erase';
import type { ParsedSnapshot } from './format';
import { rebuildSlices } from './rebuildSlices';
import { damaged } from './refusals';
import { readCopiedTables, readTables, staysOnPhone, type Table } from './schema';
import { columnNames, insertJsonRows, readTableJson, readTally } from './tableJson';

/** Cutting a sitting into days takes about as long as inserting this many rows. */
const ROWS_PER_SITTING = 8;

interface RestoreInput {
  snapshot: ParsedSnapshot;
  /** Hears the share that is done, up to 1. */
  onProgress?: (share: number) => void;
}

/** A full disk is not the copy's fault, and must not be reported as if it were. */
function blameCopy(error: unknown): never {
  const isPhonesFault = /disk|memory|database/.test(String(error));
  throw isPhonesFault ? error : damaged('an entry is not valid');
}

async function fillTable(
  tx: Tx,
  table: Table,
  { tables }: ParsedSnapshot,
  onStep: (rows: number) => void,
): Promise<void> {
  const saved = tables[table.name];
  const columns = columnNames(table);
  if (saved?.columns.join() !== columns.join()) throw damaged('part of it is missing');

  for (const { json, size } of saved.batches) {
    await insertJsonRows(tx, table.name, columns, json).catch(blameCopy);
    onStep(size);
  }
  const { count, checksum } = await readTally(tx, table);
  if (count !== saved.count || checksum !== saved.checksum)
    throw damaged('it has changed since it was saved');
}

/** Gives a function that puts this phone's own tables back as they are now. */
async function setAsidePhoneTables(tx: Tx): Promise<() => Promise<void>> {
  const held = new Map<Table, string>();
  for (const table of (await readTables(tx)).filter(staysOnPhone))
    held.set(table, (await readTableJson(tx, table)).rowsJson);

  return async () => {
    for (const [table, rowsJson] of held) {
      await sql`DELETE FROM ${sql.id(table.name)}`.execute(tx);
      await insertJsonRows(tx, table.name, columnNames(table), rowsJson);
    }
  };
}

/**
 * Replaces the record. The tables are made again as they stood at the snapshot's version, filled,
 * and then migrated as a record of that age would be. A refusal rolls all of it back.
 */
export async function restoreSnapshot(
  tx: Tx,
  { snapshot, onProgress }: RestoreInput,
): Promise<void> {
  const work = totalRows(snapshot.counts) + ROWS_PER_SITTING * (snapshot.counts.sittings ?? 0);
  let done = 0;
  const advance = (rows: number): void => {
    done += rows;
    onProgress?.(Math.min(1, done / work));
  };

  const putBackPhoneTables = await setAsidePhoneTables(tx);
  await dropEverything(tx);
  await applyMigrations(tx, 0, snapshot.version);

  const tables = await readCopiedTables(tx);
  if (Object.keys(snapshot.tables).length > tables.length)
    throw damaged('it has a part that does not belong');
  for (const table of tables) await fillTable(tx, table, snapshot, advance);

  await applyMigrations(tx, snapshot.version).catch(blameCopy);
  await refuseInconsistency(tx);
  await rebuildSlices(tx, sittings => advance(ROWS_PER_SITTING * sittings));
  await putBackPhoneTables();
}
