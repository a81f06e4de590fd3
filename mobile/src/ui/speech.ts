import { count } from '@wagelight/core/text';

/** Spells out "1h 10m", which VoiceOver would read as "1 h 10 meters". */
export function spellOutDurations(words: string): string {
  return words.replace(/\b(\d+)([hm])\b/g, (_short, amount: string, unit: string) =>
    count(Number(amount), unit === 'h' ? 'hour' : 'minute'),
  );
}
