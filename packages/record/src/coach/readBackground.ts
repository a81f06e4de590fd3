import { CHAT_TURNS_SENT, JOURNAL_ENTRIES_SENT } from '@wagelight/coach/messages';
import type { Background } from '@wagelight/coach/sharing';
import { activeFast, fastedSeconds } from '@wagelight/core/fasting/fast';
import { HOUR, SECOND, type Instant } from '@wagelight/core/time/instant';
import { readLatestFast } from '../fasting/readFasts';
import { readJournal } from '../fasting/readJournal';
import type { Db } from '../sql/database';
import { prepared } from '../sql/prepared';

const selectAnsweredTurns = prepared(db =>
  db
    .selectFrom('coachMessages')
    .select(['role', 'text'])
    .where('chatId', '=', db.selectFrom('coachSettings').select('chatId'))
    .where('id', 'not in', db.selectFrom('coachUnanswered').select('questionId'))
    .orderBy('place', 'desc')
    .limit(CHAT_TURNS_SENT),
);

/** What a question could carry if everything were ticked. */
export async function readBackground(db: Db, now: Instant): Promise<Background> {
  const fast = activeFast(await readLatestFast(db), now);
  return {
    fastHours: fast && (fastedSeconds(fast, now) * SECOND) / HOUR,
    journal: await readJournal(db, JOURNAL_ENTRIES_SENT),
    chat: (await selectAnsweredTurns(db, {})).reverse(),
  };
}
