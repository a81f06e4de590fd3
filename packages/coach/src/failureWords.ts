import type { CoachProvider } from '@wagelight/core/fasting/provider';
import { count } from '@wagelight/core/text';
import { speakDuration } from '@wagelight/core/time/format';
import type { FailedOutcome } from './client';
import { PROVIDERS } from './providers';

export interface FailureWords {
  title: string;
  message: string;
  /** What to offer: the same question again, the way to Settings, new words, or nothing. */
  remedy: 'retry' | 'settings' | 'reword' | 'none';
}

function waitText(seconds: number | undefined): string {
  if (seconds === undefined) return 'a moment';
  return seconds < 60 ? count(seconds, 'second') : speakDuration(Math.ceil(seconds / 60) * 60);
}

export function failureWords(
  { failure, retryAfterSeconds, suggestedModel }: Omit<FailedOutcome, 'kind'>,
  provider: CoachProvider,
): FailureWords {
  const { name } = PROVIDERS[provider];
  switch (failure) {
    case 'key-rejected':
      return {
        title: 'Key rejected',
        message: `${name} did not accept your key. Paste it again in Settings, or make a new one.`,
        remedy: 'settings',
      };
    case 'not-permitted':
      return {
        title: 'Not allowed',
        message: `Your key may not be allowed to use this model, or ${name} may not serve the place you are in. Try another key or model in Settings.`,
        remedy: 'settings',
      };
    case 'unknown-model':
      return {
        title: 'Model not found',
        message: `${name} does not offer that model. It may be retired or misspelled. Change it to ${suggestedModel ?? 'another one'} in Settings.`,
        remedy: 'settings',
      };
    case 'no-credit':
      return {
        title: 'Out of credit',
        message: `Your ${name} account has no credit left or has reached its spending limit. Check your billing on the ${name} website.`,
        remedy: 'none',
      };
    case 'rate-limited':
      return {
        title: 'Too many questions',
        message: `${name} asked for a pause. Wait ${waitText(retryAfterSeconds)}, then try again.`,
        remedy: 'retry',
      };
    case 'provider-trouble':
      return {
        title: `${name} is having trouble`,
        message: `Wait ${waitText(retryAfterSeconds)}, then try again.`,
        remedy: 'retry',
      };
    case 'bad-request':
      return {
        title: 'Question not accepted',
        message: `${name} could not take this question. Try a shorter one, or another model or key in Settings.`,
        remedy: 'settings',
      };
    case 'timeout':
      return {
        title: 'No answer in time',
        message: `${name} took too long to answer. Try again.`,
        remedy: 'retry',
      };
    case 'offline':
      return {
        title: 'No connection',
        message: `Your phone could not reach ${name}. Check your connection and try again.`,
        remedy: 'retry',
      };
    case 'refused':
      return {
        title: 'The coach would not answer',
        message: 'Try asking another way. If you feel unwell, stop fasting and get medical help.',
        remedy: 'reword',
      };
    case 'empty':
      return {
        title: 'The answer was empty',
        message: `${name} sent no words back. Try again. If it keeps happening, choose another model in Settings.`,
        remedy: 'retry',
      };
  }
}
