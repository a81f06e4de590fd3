import { modelField } from '@wagelight/coach/account';
import { PROVIDERS } from '@wagelight/coach/providers';
import type { CoachSetup, Ticks } from '@wagelight/coach/sharing';
import type { CoachProvider } from '@wagelight/core/fasting/provider';
import { newId } from '@wagelight/core/id';
import { Refusal } from '@wagelight/core/refusal';
import { checked } from '@wagelight/core/text';
import type { Moment } from '@wagelight/core/time/instant';
import { toBit } from '../sql/bit';
import type { Db, Tx } from '../sql/database';
import { prepared } from '../sql/prepared';
import { UNTRIED } from './tables';

const NO_CONSENT = { consentGivenAt: null, includeJournal: 0, includeChat: 0 } as const;

const selectSettings = prepared(db => db.selectFrom('coachSettings').selectAll());

export async function readCoachSetup(db: Db): Promise<CoachSetup | null> {
  const [row] = await selectSettings(db, {});
  if (!row) return null;
  return {
    provider: row.provider,
    model: row.model ?? PROVIDERS[row.provider].defaultModel,
    hasConsent: row.consentGivenAt !== null,
    includeJournal: row.includeJournal === 1,
    includeChat: row.includeChat === 1,
  };
}

/** Empties the queue and disowns replies still on their way. The questions stay. */
async function callOffQuestions(tx: Tx): Promise<void> {
  await tx.updateTable('coachUnanswered').set(UNTRIED).execute();
}

/** A new key or model may cure a failure, so its question can be sent again. */
async function forgetFailures(tx: Tx): Promise<void> {
  await tx.updateTable('coachUnanswered').set({ failure: null }).execute();
}

/** Follows a change of key. Another provider, or none, takes consent back and starts a new chat. */
export async function chooseProvider(tx: Tx, provider: CoachProvider | null): Promise<void> {
  if ((await readCoachSetup(tx))?.provider === provider) return forgetFailures(tx);
  await callOffQuestions(tx);
  await tx.deleteFrom('coachSettings').execute();
  if (provider === null) return;
  await tx
    .insertInto('coachSettings')
    .values({ id: 1, provider, chatId: newId(), ...NO_CONSENT })
    .execute();
}

export async function chooseModel(tx: Tx, typed: string): Promise<void> {
  const model = checked(modelField, typed);
  const setup = await readCoachSetup(tx);
  const isDefault = setup !== null && model === PROVIDERS[setup.provider].defaultModel;
  await tx
    .updateTable('coachSettings')
    .set({ model: isDefault ? null : model })
    .execute();
  await forgetFailures(tx);
}

/** Takes only what changed, so that one switch cannot put back another just turned off. */
export async function changeTicks(tx: Tx, changed: Partial<Ticks>): Promise<void> {
  const setup = await readCoachSetup(tx);
  if (!setup?.hasConsent) return;
  const { includeJournal, includeChat } = { ...setup, ...changed };
  await tx
    .updateTable('coachSettings')
    .set({
      includeJournal: toBit(includeJournal),
      includeChat: toBit(includeChat),
      // Earlier answers may quote the journal.
      ...(setup.includeJournal && !includeJournal && { chatId: newId() }),
    })
    .execute();
}

/** `provider` is the one that the user was shown. */
export async function giveConsent(
  tx: Tx,
  { provider, ...ticks }: Ticks & { provider: CoachProvider },
  { now }: Moment,
): Promise<void> {
  if ((await readCoachSetup(tx))?.provider !== provider)
    throw new Refusal('Your provider has changed. Open the coach again.');
  await tx.updateTable('coachSettings').set({ consentGivenAt: now }).execute();
  await changeTicks(tx, ticks);
}

export async function withdrawConsent(tx: Tx): Promise<void> {
  await callOffQuestions(tx);
  await tx
    .updateTable('coachSettings')
    .set({ ...NO_CONSENT, chatId: newId() })
    .execute();
}
