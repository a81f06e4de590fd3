import { Refusal } from '../refusal';
import { formatDate, formatTimeOfDay, type HourStyle } from './format';
import type { Instant, Moment, Zone } from './instant';
import { instantsAt, wallTimeOf, type WallTime } from './zone';

/** The moment of an action, and how to word times in what it says to the user. */
export interface Occasion extends Moment {
  hourStyle: HourStyle;
}

interface EnteredTimeContext {
  zone: Zone;
  hourStyle: HourStyle;
  /** The stamp that the field showed at first. */
  previous: Instant;
  field?: string;
}

/**
 * The instant that a picked time means. An untouched field keeps its stamp's seconds, and a
 * time that came twice is taken as the one nearer that stamp.
 */
export function enteredInstant(
  wall: WallTime,
  { zone, hourStyle, previous, field }: EnteredTimeContext,
): Instant {
  const shown = wallTimeOf(previous, zone);
  if (shown.day === wall.day && shown.hour === wall.hour && shown.minute === wall.minute)
    return previous;

  const [nearest] = instantsAt(wall, zone).sort(
    (a, b) => Math.abs(a - previous) - Math.abs(b - previous),
  );
  if (nearest === undefined) {
    throw new Refusal(
      `The clocks skipped ${formatTimeOfDay(wall, hourStyle)} on ${formatDate(wall.day)}, when they went forward. Choose a time before or after.`,
      field,
    );
  }
  return nearest;
}
