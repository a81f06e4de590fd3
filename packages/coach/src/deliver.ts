import type { CoachProvider } from '@wagelight/core/fasting/provider';
import type { Id } from '@wagelight/core/id';
import type { CoachOutcome, ConnectCoach } from './client';
import { sharedMessages, type Background, type CoachSetup } from './sharing';

export interface Sending {
  questionId: Id;
  /** The user did not just ask, so it goes only if it is still queued. */
  fromQueue: boolean;
}

/** One try at a stored question. */
export interface Attempt {
  id: Id;
  question: string;
  wasQueued: boolean;
}

/** The coach's only view of the record. */
export interface ChatStore {
  readSetup(): Promise<CoachSetup | null>;
  /** Reads all three at one moment. Null if the question is no longer waiting. */
  begin(
    sending: Sending,
  ): Promise<{ attempt: Attempt; setup: CoachSetup; background: Background } | null>;
  /** False if the attempt was called off meanwhile, and its outcome dropped. */
  finish(ended: { attempt: Attempt; outcome: CoachOutcome }): Promise<boolean>;
}

interface Means {
  store: ChatStore;
  readKey: (provider: CoachProvider) => Promise<string | null>;
  connect: ConnectCoach;
}

/**
 * The one way that a question leaves the phone, whether new, retried or queued. Gives what
 * was stored, or null if nothing was sent or the reply was dropped.
 */
export async function deliver(
  sending: Sending,
  { store, readKey, connect }: Means,
): Promise<{ provider: CoachProvider; outcome: CoachOutcome } | null> {
  const agreed = await store.readSetup();
  if (!agreed?.hasConsent) return null;
  const { provider } = agreed;
  const key = await readKey(provider);
  if (key === null) return null;

  const begun = await store.begin(sending);
  // The setup may have changed while the Keychain was being read.
  if (!begun?.setup.hasConsent || begun.setup.provider !== provider) return null;

  const { attempt, setup, background } = begun;
  const outcome = await connect({ provider, key, model: setup.model }).ask(
    sharedMessages(attempt.question, background, setup),
  );
  return (await store.finish({ attempt, outcome })) ? { provider, outcome } : null;
}
