/** Milliseconds since 1970, cut to a whole second. */
export type Instant = number;

/** An IANA name such as `America/New_York`, or a fixed offset such as `UTC+5:30`. */
export type Zone = string;

/** When and where the phone is. */
export interface Moment {
  now: Instant;
  zone: Zone;
}

/** A stretch of time that excludes its end. A null end is still going. */
export interface Span {
  start: Instant;
  end: Instant | null;
}

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;

export function toInstant(milliseconds: number): Instant {
  return Math.floor(milliseconds / SECOND) * SECOND;
}

/** Never negative, even when the phone's clock has been set back past the start. */
export function spanSeconds(span: Span, now: Instant): number {
  return Math.max(0, ((span.end ?? now) - span.start) / SECOND);
}
