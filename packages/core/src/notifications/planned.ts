import type { Instant } from '../time/instant';

export interface PlannedNotification {
  /** The same each time the schedule is rebuilt. */
  id: string;
  at: Instant;
  title: string;
  body: string;
  /** What a tap opens, such as `wagelight://timer`. */
  link: string;
  /** The phone remembers whether it fired, so that an edit cannot carry the user past it. */
  mustFire?: true;
}
