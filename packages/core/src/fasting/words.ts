import { count } from '../text';
import { yearOf } from '../time/calendar';
import type { Occasion } from '../time/entered';
import { formatDate, formatDay, speakDuration } from '../time/format';
import { HOUR, SECOND, type Instant, type Zone } from '../time/instant';
import { formatStamp } from '../time/relative';
import { dayOf } from '../time/zone';
import { fastedSeconds, fastState, finishTime, type Fast, type FastState } from './fast';
import { MOOD_NAMES, type JournalEntry } from './journal';

const STATE_NAMES: Record<FastState, string> = {
  active: 'Fasting',
  completed: 'Completed',
  ended_early: 'Ended early',
};

/** A stamp in a list that goes back for years. */
export function formatPastStamp(instant: Instant, zone: Zone, at: Occasion): string {
  const day = dayOf(instant, zone);
  const stamp = formatStamp(instant, zone, at);
  const isThisYear = yearOf(day) === yearOf(dayOf(at.now, zone));
  return isThisYear ? stamp : stamp.replace(formatDay(day), formatDate(day));
}

export interface FastSummary {
  state: FastState;
  stateName: string;
  seconds: number;
  /** How much of the goal has passed, from 0 to 1. */
  share: number;
  started: string;
  /** Read after `started`, so it has a date only if that is another day. */
  finish: string;
  /** "3 hours 5 minutes of 16 hours" */
  length: string;
}

export function summarizeFast(fast: Fast, at: Occasion): FastSummary {
  const state = fastState(fast, at.now);
  const seconds = fastedSeconds(fast, at.now);
  return {
    state,
    stateName: STATE_NAMES[state],
    seconds,
    share: Math.min(1, (seconds * SECOND) / (fast.goalHours * HOUR)),
    started: formatPastStamp(fast.start, fast.zone, at),
    finish: formatPastStamp(finishTime(fast), fast.zone, { ...at, now: fast.start }),
    // Rounded down, so that a fast just short of its goal does not read as having met it.
    length: `${speakDuration(seconds - (seconds % 60))} of ${count(fast.goalHours, 'hour')}`,
  };
}

/** "12:40 PM · hour 11 · Good" */
export function entryCaption(
  { createdAt, zone, fastStart, mood }: JournalEntry,
  at: Occasion,
): string {
  return [
    formatPastStamp(createdAt, zone, at),
    fastStart !== null && `hour ${Math.floor((createdAt - fastStart) / HOUR) + 1}`,
    mood !== null && MOOD_NAMES[mood],
  ]
    .filter(Boolean)
    .join(' · ');
}
