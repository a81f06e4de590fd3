import type { CoachProvider } from '@wagelight/core/fasting/provider';

export interface CoachMessage {
  role: 'system' | 'user' | 'assistant';
  text: string;
}

export type CoachFailure =
  | 'key-rejected'
  | 'not-permitted'
  | 'unknown-model'
  | 'no-credit'
  | 'rate-limited'
  | 'provider-trouble'
  | 'bad-request'
  | 'timeout'
  | 'offline'
  | 'refused'
  | 'empty';

/** Plain data, because an axios error holds the request's headers, and so the key. */
export type CoachOutcome =
  | { kind: 'answer'; text: string; cutShort: boolean }
  | { kind: 'failure'; failure: CoachFailure; retryAfterSeconds?: number; suggestedModel?: string };

export interface CoachClient {
  /** The last message is the user's. Never rejects. */
  ask(messages: readonly CoachMessage[]): Promise<CoachOutcome>;
}

export interface CoachAccount {
  provider: CoachProvider;
  key: string;
  model: string;
}

/** Makes no request by itself. */
export type ConnectCoach = (account: CoachAccount) => CoachClient;
