import type { Instant } from '../time/instant';
import type { PlannedNotification } from './planned';

/** When each notification that must not be missed was due, as last handed to the system. */
export type Handed = Record<string, Instant>;

/** One has fired only if its time came while the system held it. */
export function firedIds(handed: Handed, now: Instant): string[] {
  return Object.entries(handed).flatMap(([id, at]) => (at <= now ? [id] : []));
}

/** What the system has had, once `planned` replaces all that was still pending. */
export function afterHanding(
  handed: Handed,
  planned: readonly PlannedNotification[],
  now: Instant,
): Handed {
  return Object.fromEntries([
    ...Object.entries(handed).filter(([, at]) => at <= now),
    ...planned.filter(({ mustFire }) => mustFire).map(({ id, at }) => [id, at] as const),
  ]);
}
