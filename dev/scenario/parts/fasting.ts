import { questionField } from '@wagelight/coach/sharing';
import { goalHoursField } from '@wagelight/core/fasting/fast';
import { entryForm } from '@wagelight/core/fasting/journal';
import { COACH_PROVIDERS } from '@wagelight/core/fasting/provider';
import { newId } from '@wagelight/core/id';
import type { Occasion } from '@wagelight/core/time/entered';
import { addQuestion, beginAttempt, finishAttempt } from '@wagelight/record/coach/questions';
import { chooseProvider, giveConsent } from '@wagelight/record/coach/setup';
import { correctFast, setGoalAlert, startFast } from '@wagelight/record/fasting/fasts';
import { addEntry } from '@wagelight/record/fasting/journal';
import type { Tx } from '@wagelight/record/sql/database';
import { z } from 'zod';
import { instantField } from '../fields';
import { definePart, enterEach } from '../part';

const fast = z.strictObject({
  goalHours: goalHoursField,
  start: instantField,
  end: instantField.nullable().default(null),
});

const entry = z.strictObject({
  text: entryForm.shape.text,
  mood: entryForm.shape.mood.default(null),
  at: instantField,
});

// A scenario holds no key, so loading one cannot make the app send anything.
const coach = z.strictObject({
  provider: z.enum(COACH_PROVIDERS),
  consent: z
    .strictObject({
      includeJournal: z.boolean().default(false),
      includeChat: z.boolean().default(false),
    })
    .optional(),
  chat: z
    .array(z.strictObject({ question: questionField, answer: z.string().min(1), at: instantField }))
    .default([]),
});

async function enterCoach(
  tx: Tx,
  { provider, consent, chat }: z.output<typeof coach>,
  at: Occasion,
): Promise<void> {
  await chooseProvider(tx, provider);
  if (consent) await giveConsent(tx, { provider, ...consent }, at);
  await enterEach('coach.chat', chat, async ({ question, answer, at: now }) => {
    const id = newId();
    await addQuestion(tx, { id, text: question }, { ...at, now });
    const attempt = await beginAttempt(tx, { questionId: id, fromQueue: false });
    const outcome = { kind: 'answer', text: answer, cutShort: false } as const;
    if (attempt) await finishAttempt(tx, { attempt, outcome }, { ...at, now });
  });
}

export const fastingPart = definePart(
  {
    fasts: z.array(fast).default([]),
    fastAlert: z.boolean().default(false),
    journal: z.array(entry).default([]),
    coach: coach.optional(),
  },
  async (tx, given, at) => {
    await enterEach('fasts', given.fasts, async ({ goalHours, start, end }) => {
      const begun = await startFast(tx, goalHours, { ...at, now: start });
      if (end !== null) await correctFast(tx, { ...begun, end }, at);
    });
    if (given.fastAlert) await setGoalAlert(tx, true);
    await enterEach('journal', given.journal, ({ at: now, ...writing }) =>
      addEntry(tx, writing, { ...at, now }),
    );
    if (given.coach) await enterCoach(tx, given.coach, at);
  },
);
