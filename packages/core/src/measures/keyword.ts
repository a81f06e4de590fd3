import { groupBy } from '../collections';
import { isSameName } from '../text';
import { firstClause } from './clause';

/** A word or an amount, whole: "self-employed", "don’t", "$1,270.00", "9:30", "80%". */
const WORD = /\$?[\p{L}\p{N}](?:[\p{L}\p{N}\p{M}]|['’./-](?=[\p{L}\p{N}])|[,:](?=\d))*%?/gu;

/** English and Spanish words that call nothing to mind by themselves. */
const FILLERS = new Set(
  `a about above after again all also always am an and any anything are as at be because been
  before being below between both but by can can't cannot could did do does doesn't don't during
  each even ever every everything for forget from generally get gets go got gotta had has have he
  her here him his how however i i'll i'm i've if in into is isn't it it's its just least less let
  make may me might more most much must my need needs never no not of off on once one only or other
  otherwise our out over own please really remember she should so some something still such sure
  than that the their them then there these they thing things this those through to too under
  unless until up us usually very was we were what whatever when whenever where which while who why
  will with within without won't would you you're your yours yourself
  al antes aunque cada como con cuando de debe debo del desde después durante el ella en entre es
  esa ese eso esta este esto está hasta hay la las le lo los mi mis muy más menos mientras necesito
  ni nunca o olvidar olvides para pero por porque que qué recordar recuerda se si siempre sin sobre
  son su sus sí también te tengo tiene todas todo todos tu tus un una y ya yo`.split(/\s+/),
);

function wordsOf(text: string): string[] {
  return text.match(WORD) ?? [];
}

function isMeaningful(word: string): boolean {
  return !FILLERS.has(word.normalize('NFC').toLowerCase().replace(/’/g, "'"));
}

/** The words that could stand for a wording, each once, in order. Emoji serve when no word does. */
export function keywordChoices(wording: string): string[] {
  const clause = firstClause(wording);
  const all = [clause, wording.trim().slice(clause.length)].flatMap(wordsOf);
  const words =
    [all.filter(isMeaningful), all].find(list => list.length > 0) ?? clause.split(/\s+/);
  return [...groupBy(words, word => word.toLowerCase()).values()].map(([word]) => word);
}

/**
 * One word of the wording: the first of `preferred` that it holds, or else an amount of money or
 * the longest meaningful word, from the first clause if that has one.
 */
export function keywordOf(wording: string, preferred: readonly (string | null)[]): string {
  const choices = keywordChoices(wording);
  for (const wanted of preferred) {
    const found = choices.find(word => wanted !== null && isSameName(word, wanted));
    if (found !== undefined) return found;
  }
  const opening = wordsOf(firstClause(wording)).filter(isMeaningful);
  const words = opening.length > 0 ? opening : choices;
  return (
    words.find(word => word.startsWith('$')) ??
    words.reduce((longest, word) => (word.length > longest.length ? word : longest))
  );
}
