import {
  failed,
  type CoachAccount,
  type CoachFailure,
  type CoachMessage,
  type CoachOutcome,
  type ConnectCoach,
} from '@wagelight/coach/client';

export type CoachReply = 'answer' | 'cut-short' | CoachFailure;

/** What the provider would have received, less the key. */
export interface CoachRequest extends Omit<CoachAccount, 'key'> {
  messages: readonly CoachMessage[];
}

export const COACH_REPLY_LABELS: Record<CoachReply, string> = {
  answer: 'Canned answer',
  'cut-short': 'Answer cut short',
  'key-rejected': 'Key rejected (401)',
  'not-permitted': 'Not permitted (403)',
  'unknown-model': 'Unknown model (404)',
  'no-credit': 'No credit (402)',
  'rate-limited': 'Rate limited (429)',
  'provider-trouble': 'Provider trouble (500)',
  'bad-request': 'Bad request (400)',
  timeout: 'Timeout',
  offline: 'Connection lost',
  refused: 'Refusal',
  empty: 'Empty answer',
};

export const COACH_REPLIES = Object.keys(COACH_REPLY_LABELS) as CoachReply[];

/** Long enough to see the chat waiting. */
const REPLY_DELAY = 400;

interface CoachControls {
  reply: () => CoachReply;
  airplaneMode: () => boolean;
  /** Not called in airplane mode, when nothing leaves the phone. */
  onRequest: (request: CoachRequest) => void;
}

function outcomeOf(reply: CoachReply): CoachOutcome {
  switch (reply) {
    case 'answer':
      return {
        kind: 'answer',
        text: 'Have a glass of water and rest for a few minutes. Ending a fast early is always fine. If you feel dizzy, confused or unwell, stop fasting and get medical help.',
        cutShort: false,
      };
    case 'cut-short':
      return { kind: 'answer', text: 'Have a glass of water and rest for a', cutShort: true };
    case 'rate-limited':
      return { ...failed(reply), retryAfterSeconds: 20 };
    case 'unknown-model':
      return { ...failed(reply), suggestedModel: 'sample-small-model' };
    default:
      return failed(reply);
  }
}

export function coachStandIn({ reply, airplaneMode, onRequest }: CoachControls): ConnectCoach {
  return ({ provider, model }) => ({
    async ask(messages) {
      if (airplaneMode()) return failed('offline');
      onRequest({ provider, model, messages });
      const outcome = outcomeOf(reply());
      await new Promise(resolve => setTimeout(resolve, REPLY_DELAY));
      return outcome;
    },
  });
}
