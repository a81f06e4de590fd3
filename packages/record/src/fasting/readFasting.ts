import type { Fast } from '@wagelight/core/fasting/fast';
import type { JournalEntry } from '@wagelight/core/fasting/journal';
import type { Db } from '../sql/database';
import { isGoalAlertOn, readLatestFast } from './readFasts';
import { hasDraft, readJournal } from './readJournal';

const RECENT_ENTRIES = 3;

export interface Fasting {
  latest: Fast | null;
  isAlertOn: boolean;
  entries: JournalEntry[];
  hasDraft: boolean;
}

/** All that the Fast tab shows of the record. */
export async function readFasting(db: Db): Promise<Fasting> {
  return {
    latest: await readLatestFast(db),
    isAlertOn: await isGoalAlertOn(db),
    entries: await readJournal(db, RECENT_ENTRIES),
    hasDraft: await hasDraft(db),
  };
}
