import { z } from 'zod';
import type { Id } from '../id';
import { textField } from '../text';
import type { Instant, Zone } from '../time/instant';

const ENTRY_LIMIT = 10_000;

export const MOODS = [1, 2, 3, 4, 5] as const;
export type Mood = (typeof MOODS)[number];

export const MOOD_NAMES: Record<Mood, string> = {
  1: 'Very low',
  2: 'Low',
  3: 'Okay',
  4: 'Good',
  5: 'Great',
};

export interface Writing {
  text: string;
  mood: Mood | null;
}

export interface JournalEntry extends Writing {
  id: Id;
  createdAt: Instant;
  zone: Zone;
  /** The start of the fast that it was written in. */
  fastStart: Instant | null;
}

export const NO_WRITING: Writing = { text: '', mood: null };

export const draftForm = z.object({
  text: textField(ENTRY_LIMIT),
  mood: z.literal(MOODS, 'Choose a mood from 1 to 5, or none.').nullable(),
});

export const entryForm = draftForm.extend({
  text: draftForm.shape.text.pipe(z.string().trim().min(1, 'Write a few words first.')),
});

export function isBlank({ text, mood }: Writing): boolean {
  return text.trim() === '' && mood === null;
}
