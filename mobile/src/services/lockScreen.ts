import type { Instant } from '@wagelight/core/time/instant';

export interface LockScreenDisplay {
  /** The sitting's start, moved later by its breaks, so that time since then is time worked. */
  countsFrom: Instant;
  /** During a break, the seconds worked, at which the display holds still. */
  heldSeconds: number | null;
  /** Client, and task with rate. Null unless the user has turned details on. */
  details: { title: string; subtitle: string } | null;
}

/** The Live Activity. Both calls can be repeated. */
export interface LockScreen {
  /** Updates a live display, or replaces one that the system has ended. */
  start(display: LockScreenDisplay): Promise<void>;
  stop(): Promise<void>;
}
