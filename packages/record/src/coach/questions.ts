import type { CoachOutcome } from '@wagelight/coach/client';
import type { Attempt, Sending } from '@wagelight/coach/deliver';
import { questionField } from '@wagelight/coach/sharing';
import { newId, type Id } from '@wagelight/core/id';
import { Refusal } from '@wagelight/core/refusal';
import { checked, cleanText } from '@wagelight/core/text';
import type { Moment } from '@wagelight/core/time/instant';
import { sql } from 'kysely';
import { toBit } from '../sql/bit';
import type { Tx } from '../sql/database';
import { prepared } from '../sql/prepared';
import { UNTRIED } from './tables';

const selectChatEnd = prepared(db =>
  db
    .selectFrom('coachSettings')
    .select([
      'chatId',
      sql<number>`(SELECT coalesce(max(place), 0) FROM coachMessages) / 2 * 2 + 2`.as('place'),
    ]),
);

async function endOfChat(tx: Tx): Promise<{ chatId: Id; place: number }> {
  const [end] = await selectChatEnd(tx, {});
  if (!end) throw new Refusal('Add your key in Settings.');
  return end;
}

/** Stores a question before anything is sent, so that neither a failure nor a kill loses it. */
export async function addQuestion(
  tx: Tx,
  { id, text }: { id: Id; text: string },
  { now }: Moment,
): Promise<void> {
  const question = { id, text: checked(questionField, text), createdAt: now };
  await tx
    .insertInto('coachMessages')
    .values({ ...question, ...(await endOfChat(tx)), role: 'user', cutShort: 0 })
    .execute();
  await tx
    .insertInto('coachUnanswered')
    .values({ questionId: id, ...UNTRIED })
    .execute();
}

/** Takes the question off the queue, so that it is paid for once, and moves it to the chat's end. */
export async function beginAttempt(
  tx: Tx,
  { questionId, fromQueue }: Sending,
): Promise<Attempt | null> {
  const waiting = await tx
    .selectFrom('coachUnanswered')
    .innerJoin('coachMessages', 'id', 'questionId')
    .select(['text', 'isQueued'])
    .where('questionId', '=', questionId)
    .executeTakeFirst();
  if (!waiting || (fromQueue && !waiting.isQueued)) return null;

  const id = newId();
  await tx
    .updateTable('coachUnanswered')
    .set({ ...UNTRIED, attemptId: id })
    .where('questionId', '=', questionId)
    .execute();
  await tx
    .updateTable('coachMessages')
    .set(await endOfChat(tx))
    .where('id', '=', questionId)
    .execute();
  return { id, question: waiting.text, wasQueued: waiting.isQueued === 1 };
}

/** Stores the answer or the failure. Gives false, and stores nothing, if the attempt was called off. */
export async function finishAttempt(
  tx: Tx,
  { attempt, outcome }: { attempt: Attempt; outcome: CoachOutcome },
  { now }: Moment,
): Promise<boolean> {
  const question = await tx
    .selectFrom('coachUnanswered')
    .innerJoin('coachMessages', 'id', 'questionId')
    .select(['id', 'chatId', 'place'])
    .where('attemptId', '=', attempt.id)
    .executeTakeFirst();
  if (!question) return false;

  if (outcome.kind === 'failure') {
    const { kind, ...why } = outcome;
    const isQueued = toBit(attempt.wasQueued && why.failure === 'offline');
    await tx
      .replaceInto('coachUnanswered')
      .values({ questionId: question.id, isQueued, ...why })
      .execute();
    return true;
  }

  await tx.deleteFrom('coachUnanswered').where('questionId', '=', question.id).execute();
  await tx
    .insertInto('coachMessages')
    .values({
      place: question.place + 1,
      id: newId(),
      chatId: question.chatId,
      role: 'assistant',
      text: cleanText(outcome.text),
      cutShort: toBit(outcome.cutShort),
      createdAt: now,
    })
    .execute();
  return true;
}

export async function setQueued(
  tx: Tx,
  { questionId, isQueued }: { questionId: Id; isQueued: boolean },
): Promise<void> {
  await tx
    .updateTable('coachUnanswered')
    .set({ isQueued: toBit(isQueued) })
    .where('questionId', '=', questionId)
    .execute();
}

/** Only one that has no answer. */
export async function removeQuestion(tx: Tx, id: Id): Promise<void> {
  const unanswered = tx
    .selectFrom('coachUnanswered')
    .select('questionId')
    .where('questionId', '=', id);
  await tx.deleteFrom('coachMessages').where('id', 'in', unanswered).execute();
}

export async function clearChat(tx: Tx): Promise<void> {
  await tx.deleteFrom('coachMessages').execute();
}
