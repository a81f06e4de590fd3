import type { FailedOutcome } from '@wagelight/coach/client';
import type { Id } from '@wagelight/core/id';
import type { Db } from '../sql/database';
import { AFTER_EVERYTHING, type PageQuery, type PageStart } from '../fasting/paging';
import { prepared, type Slots } from '../sql/prepared';
import type { CoachTables } from './tables';

export interface Unanswered {
  isQueued: boolean;
  /** Null if no try has come to an end. */
  failed: Omit<FailedOutcome, 'kind'> | null;
}

export interface ChatMessage extends Omit<CoachTables['coachMessages'], 'cutShort'> {
  cutShort: boolean;
  /** A new chat began after it. */
  endsChat: boolean;
  unanswered: Unanswered | null;
}

const selectMessages = prepared((db, { before, limit }: Slots<PageStart>) =>
  db
    .selectFrom('coachMessages')
    .leftJoin('coachUnanswered', 'questionId', 'id')
    .selectAll('coachMessages')
    .select(['isQueued', 'failure', 'retryAfterSeconds', 'suggestedModel'])
    .where('place', '<', before)
    .orderBy('place', 'desc')
    .limit(limit),
);

const selectChatId = prepared(db => db.selectFrom('coachSettings').select('chatId'));

const selectQueue = prepared(db =>
  db
    .selectFrom('coachUnanswered')
    .select('questionId')
    .where('isQueued', '=', 1)
    .orderBy('questionId'),
);

export const readChat: PageQuery<ChatMessage> = async (db, limit, last) => {
  const rows = await selectMessages(db, { before: last?.place ?? AFTER_EVERYTHING, limit });
  const following = last ?? (await selectChatId(db, {}))[0];
  return rows.map(({ isQueued, failure, retryAfterSeconds, suggestedModel, ...row }, index) => {
    const failed = failure && {
      failure,
      retryAfterSeconds: retryAfterSeconds ?? undefined,
      suggestedModel: suggestedModel ?? undefined,
    };
    return {
      ...row,
      cutShort: row.cutShort === 1,
      endsChat: row.chatId !== (rows[index - 1] ?? following)?.chatId,
      unanswered: isQueued === null ? null : { isQueued: isQueued === 1, failed },
    };
  });
};

/** Oldest first. */
export async function readQueue(db: Db): Promise<Id[]> {
  return (await selectQueue(db, {})).map(({ questionId }) => questionId);
}

export async function hasChat(db: Db): Promise<boolean> {
  return (await readChat(db, 1)).length > 0;
}
