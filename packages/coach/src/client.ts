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

export interface FailedOutcome {
  kind: 'failure';
  failure: CoachFailure;
  retryAfterSeconds?: number;
  suggestedModel?: string;
}

/** Plain data, because an axios error holds the request's headers, and so the key. */
export type CoachOutcome = { kind: 'answer'; text: string; cutShort: boolean } | FailedOutcome;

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

export function failed(failure: CoachFailure): FailedOutcome {
  return { kind: 'failure', failure };
}
