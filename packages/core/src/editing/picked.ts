import { addDays, type Day } from '../time/calendar';
import { enteredInstant } from '../time/entered';
import type { HourStyle } from '../time/format';
import { HOUR, MINUTE, type Instant, type Zone } from '../time/instant';
import { dayOf, instantsAt, wallTimeOf, type TimeOfDay, type WallTime } from '../time/zone';
import { wholeMinute } from './stamps';

export type Edge = 'start' | 'end';

/** What a form's date and time pickers hold. */
export interface PickedTime extends WallTime {
  /** Until the user sets the date, it follows the time. */
  isDaySet?: boolean;
  /** For a time that came twice: 0 for the first, 1 for the second. */
  pass?: number;
}

export type PickedTimes = Record<Edge, PickedTime>;

/** How a form of times opens, and how its dates follow its times. */
export interface TimesPlan {
  zone: Zone;
  shown: Record<Edge, Instant>;
  /** There is no end to ask for. */
  isStartOnly?: boolean;
  /** The start's date keeps it within twelve hours of this. Left out, that date stays put. */
  startNear?: Instant;
  /** A night shift entered under today's date is the one that began yesterday. */
  mayBeLastNight?: boolean;
  /** The end's date makes it the first such time after this. Left out, after the start. */
  endAfter?: Instant;
}

function isBefore(a: TimeOfDay, b: TimeOfDay): boolean {
  return a.hour * 60 + a.minute < b.hour * 60 + b.minute;
}

function firstDayAt(time: TimeOfDay, from: WallTime): Day {
  return isBefore(time, from) ? addDays(from.day, 1) : from.day;
}

/** The form after one picker has changed, so that 22:00 to 06:30 ends on the next morning. */
export function pick(
  times: PickedTimes,
  edge: Edge,
  { day, hour, minute }: WallTime,
  { zone, shown, isStartOnly, startNear, mayBeLastNight, endAfter }: TimesPlan,
  now: Instant,
): PickedTimes {
  const isDaySet = times[edge].isDaySet === true || day !== times[edge].day;
  let { start, end }: PickedTimes = { ...times, [edge]: { day, hour, minute, isDaySet } };
  // Over more than a day, a time does not tell which date is meant.
  if (shown.end - (endAfter ?? wholeMinute(shown.start)) >= 24 * HOUR) return { start, end };

  if (edge === 'start' && !isDaySet && startNear !== undefined)
    start = { ...start, day: firstDayAt(start, wallTimeOf(startNear - 12 * HOUR, zone)) };
  const clock = wallTimeOf(now, zone);
  if (mayBeLastNight && !start.isDaySet && dayOf(shown.start, zone) === clock.day) {
    const isLastNight = isBefore(end, start) || (start.day < clock.day && isBefore(clock, start));
    start = { ...start, day: addDays(clock.day, isLastNight ? -1 : 0) };
  }
  if (!isStartOnly && !end.isDaySet) {
    const from = endAfter === undefined ? start : wallTimeOf(endAfter, zone);
    const likely = firstDayAt(end, from);
    end = { ...end, day: likely > clock.day ? from.day : likely };
  }
  return { start, end };
}

export function pickedInstant(
  times: PickedTimes,
  edge: Edge,
  { zone, shown }: TimesPlan,
  hourStyle: HourStyle,
): Instant {
  const picked = times[edge];
  const entered = enteredInstant(picked, { zone, hourStyle, previous: shown[edge], field: edge });
  const chosen = picked.pass === undefined ? undefined : instantsAt(picked, zone)[picked.pass];
  return chosen === undefined || chosen === wholeMinute(entered) ? entered : chosen;
}

/** Which of the two a time that came twice is taken for. Null for any other time. */
export function passOf(
  times: PickedTimes,
  edge: Edge,
  plan: TimesPlan,
  hourStyle: HourStyle,
): number | null {
  const passes = instantsAt(times[edge], plan.zone);
  if (passes.length < 2) return null;
  return passes.indexOf(wholeMinute(pickedInstant(times, edge, plan, hourStyle)));
}

/** So many minutes before the time that the form opened with, also across a clock change. */
export function minutesEarlier(
  { zone, shown }: TimesPlan,
  edge: Edge,
  minutes: number,
): PickedTime {
  const instant = wholeMinute(shown[edge]) - minutes * MINUTE;
  const wall = wallTimeOf(instant, zone);
  return { ...wall, pass: instantsAt(wall, zone).indexOf(instant) };
}
