import type { CoachFailure } from '@wagelight/coach/client';
import type { CoachProvider } from '@wagelight/core/fasting/provider';
import type { Id } from '@wagelight/core/id';
import type { Instant } from '@wagelight/core/time/instant';
import type { Bit } from '../sql/bit';

export interface CoachTables {
  /** Has no row while there is no provider. */
  coachSettings: {
    id: 1;
    provider: CoachProvider;
    /** Null follows the app's default, so that an update can replace a retired model. */
    model: string | null;
    consentGivenAt: Instant | null;
    includeJournal: Bit;
    includeChat: Bit;
    /** Messages of earlier chats stay on view, but are never sent again. */
    chatId: Id;
  };
  coachMessages: {
    /** The order, whatever the phone's clock does. A question is even, and its answer the next odd. */
    place: number;
    id: Id;
    chatId: Id;
    role: 'user' | 'assistant';
    text: string;
    cutShort: Bit;
    createdAt: Instant;
  };
  coachUnanswered: {
    questionId: Id;
    isQueued: Bit;
    /** A reply is kept only if its attempt is still named here. */
    attemptId: Id | null;
    failure: CoachFailure | null;
    retryAfterSeconds: number | null;
    suggestedModel: string | null;
  };
}

export const UNTRIED = {
  isQueued: 0,
  attemptId: null,
  failure: null,
  retryAfterSeconds: null,
  suggestedModel: null,
} as const;
