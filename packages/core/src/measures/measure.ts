import { textField } from '../text';
import { daysBetween, UTC_DAY, type Day } from '../time/calendar';
import type { Instant, Moment, Zone } from '../time/instant';
import { firstClause } from './clause';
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
  /** Null while the reminder is off. After a skip it is on again from the skipped turn. */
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

/** The turns still to come due, soonest first. There are none while the reminder is off. */
export function* comingTurns(
  { schedule, onSince }: Measure,
  moment: Moment,
): Generator<Turn, void> {
  if (onSince === null) return;
  for (const turn of turnsAfter(schedule, moment)) {
    // Not every turn before `onSince`, or a clock that was set back would silence the reminder.
    const isSkipped = turn.at <= onSince && onSince - turn.at < UTC_DAY;
    if (!isSkipped) yield turn;
  }
}

export function nextTurn(measure: Measure, moment: Moment): Turn | null {
  const [next] = comingTurns(measure, moment);
  return next ?? null;
}

/** Done in this last share of the wait, an action belongs to the coming turn, not the past one. */
const EARLY_SHARE = 1 / 4;

function isDoneFor(turn: Turn, { schedule, lastDoneOn }: Measure, zone: Zone): boolean {
  if (lastDoneOn === null) return false;
  const [, before = turn] = turnsUpTo(schedule, { now: turn.at, zone });
  return daysBetween(lastDoneOn, turn.day) <= daysBetween(before.day, turn.day) * EARLY_SHARE;
}

/** The next reminder, if the action was done shortly before it. Only the user can say to skip it. */
export function skippableTurn(measure: Measure, moment: Moment): Turn | null {
  const next = measure.level === SILENT ? null : nextTurn(measure, moment);
  return next && isDoneFor(next, measure, moment.zone) ? next : null;
}

/** The latest date that came while the reminder was on, if the action is still not done for it. */
export function missedDay(measure: Measure, moment: Moment): Day | null {
  if (measure.onSince === null) return null;
  const [latest] = turnsUpTo(measure.schedule, moment);
  if (!latest || latest.at <= measure.onSince) return null;
  return isDoneFor(latest, measure, moment.zone) ? null : latest.day;
}
