import type { Instant } from '../time/instant';
import type { PlannedNotification } from './planned';

/** iOS silently drops pending notifications past this many. */
export const PENDING_LIMIT = 64;

const soonestFirst = (a: PlannedNotification, b: PlannedNotification): number => a.at - b.at;

/** Keeps what is still to come. Earlier groups get their places first. */
export function fitSchedule(
  byPriority: readonly PlannedNotification[][],
  now: Instant,
): PlannedNotification[] {
  return byPriority
    .flatMap(group => group.filter(({ at }) => at > now).sort(soonestFirst))
    .slice(0, PENDING_LIMIT)
    .sort(soonestFirst);
}
