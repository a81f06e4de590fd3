import { textField } from '../text';
import type { Day } from '../time/calendar';
import type { Instant, Moment } from '../time/instant';
import { firstClause } from './clause';
import { settles } from './completions';
import { keywordOf } from './keyword';
import type { Rule } from './rule';
import { turnsAfter, turnsUpTo, type Schedule, type Turn } from './schedule';

/** Full words, first clause, one keyword, nothing. */
export type Level = 0 | 1 | 2 | 3;
export const SILENT = 3;

export const ownWordsField = textField(1000);

/** A bundled rule, with what the user has made of it. */
export interface Measure {
  rule: Rule;
  /** Exactly as typed. */
  words: string;
  chosenKeyword: string | null;
  /** The sentence that the user knew, if an update has changed it since. */
  formerSentence: string | null;
  schedule: Schedule;
  /** Since when the reminder has been on with this schedule. Null while it is off. */
  onSince: Instant | null;
  level: Level;
  lastDoneOn: Day | null;
}

export function fullWording({ rule, words }: Measure): string {
  return words.trim() || rule.sentence;
}

export function keywordFor(measure: Measure): string {
  return keywordOf(fullWording(measure), [measure.chosenKeyword, measure.rule.keyword]);
}

/** What the reminder says at its present level, or null once it has faded away. */
export function reminderWording(measure: Measure): string | null {
  switch (measure.level) {
    case 0:
      return fullWording(measure);
    case 1:
      return firstClause(fullWording(measure));
    case 2:
      return keywordFor(measure);
    case SILENT:
      return null;
  }
}

/** Null while the reminder is off. */
export function nextTurn({ schedule, onSince }: Measure, moment: Moment): Turn | null {
  if (onSince === null) return null;
  const [next] = turnsAfter(schedule, moment);
  return next ?? null;
}

/** The latest date that came while the reminder was on, if the action is still not done for it. */
export function missedDay({ schedule, onSince, lastDoneOn }: Measure, moment: Moment): Day | null {
  if (onSince === null) return null;
  const [latest] = turnsUpTo(schedule, moment);
  if (!latest || latest.at <= onSince) return null;
  const isDone = lastDoneOn !== null && settles(lastDoneOn, latest, schedule, moment.zone);
  return isDone ? null : latest.day;
}
