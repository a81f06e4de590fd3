import type { CoachProvider } from '@wagelight/core/fasting/provider';
import { textField } from '@wagelight/core/text';
import { z } from 'zod';
import type { CoachMessage } from './client';
import { coachMessages, type CoachQuestion } from './messages';

const QUESTION_LIMIT = 2000;

export const questionField = textField(QUESTION_LIMIT).pipe(
  z.string().trim().min(1, 'Type a question first.'),
);

export interface Ticks {
  includeJournal: boolean;
  includeChat: boolean;
}

export interface CoachSetup extends Ticks {
  provider: CoachProvider;
  model: string;
  /** For this provider. Choosing another takes it back. */
  hasConsent: boolean;
}

/** All that the coach can ever be told besides the question. Work and money have no place in it. */
export type Background = Required<Omit<CoachQuestion, 'question'>>;

/** What goes out under these ticks. The consent screen shows the same messages. */
export function sharedMessages(
  question: string,
  { fastHours, journal, chat }: Background,
  { includeJournal, includeChat }: Ticks,
): CoachMessage[] {
  return coachMessages({
    question,
    fastHours,
    journal: includeJournal ? journal : [],
    chat: includeChat ? chat : [],
  });
}
