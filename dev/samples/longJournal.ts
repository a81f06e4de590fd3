import { HOUR, type Instant } from '@wagelight/core/time/instant';

const THOUGHTS = [
  'Hungry around noon, then it passed.',
  'Walked to the library and back. Drank plenty of water, and read for an hour before the afternoon’s work.',
  'Quiet morning.',
];

/** Scenario keys for this many journal entries and chat messages, and a fast for each ten entries. */
export function longJournal(size: number, now: Instant): object {
  const series = <Item>(
    length: number,
    hoursApart: number,
    make: (at: string, index: number) => Item,
  ): Item[] =>
    Array.from({ length }, (_, index) =>
      make(new Date(now - (length - index) * hoursApart * HOUR).toISOString(), index),
    );
  const thought = (index: number): string => THOUGHTS[index % THOUGHTS.length] ?? '';

  return {
    fasts: series(size / 10, 70, start => ({ goalHours: 16, start })),
    journal: series(size, 7, (at, index) => ({
      text: `Entry ${index + 1}. ${thought(index)}`,
      mood: index % 6 || null,
      at,
    })),
    coach: {
      provider: 'anthropic',
      consent: { includeJournal: true, includeChat: true },
      chat: series(size / 2, 14, (at, index) => ({
        question: `Question ${index + 1}?`,
        answer: thought(index),
        at,
      })),
    },
  };
}
