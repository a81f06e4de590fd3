import { NO_WRITING, type JournalEntry, type Writing } from '@wagelight/core/fasting/journal';
import type { Id } from '@wagelight/core/id';
import { sql } from 'kysely';
import type { Db } from '../sql/database';
import { prepared, type Slots } from '../sql/prepared';
import { withUsableZone } from '../sql/withUsableZone';
import { AFTER_EVERYTHING, type PageQuery, type PageStart } from './paging';

const selectEntries = prepared((db, { before, id, limit }: Slots<PageStart & { id: Id }>) =>
  db
    .selectFrom('journalEntries as entry')
    .leftJoin('fasts', 'fasts.id', 'entry.fastId')
    .select(['entry.id', 'text', 'mood', 'createdAt', 'entry.zone', 'entry.offsetMinutes'])
    .select('fasts.start as fastStart')
    .where(sql<boolean>`(createdAt, entry.id) < (${before}, ${id})`)
    .orderBy('createdAt', 'desc')
    .orderBy('entry.id', 'desc')
    .limit(limit),
);

const selectDraft = prepared(db => db.selectFrom('journalDraft').select(['text', 'mood']));

export const readJournal: PageQuery<JournalEntry> = async (db, limit, last) => {
  const from = { before: last?.createdAt ?? AFTER_EVERYTHING, id: last?.id ?? '', limit };
  return (await selectEntries(db, from)).map(withUsableZone);
};

export async function readDraft(db: Db): Promise<Writing> {
  const [draft] = await selectDraft(db, {});
  return draft ?? NO_WRITING;
}

export async function hasDraft(db: Db): Promise<boolean> {
  return (await selectDraft(db, {})).length > 0;
}
