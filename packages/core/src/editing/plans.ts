import { HOUR, MINUTE, spanSeconds, type Instant, type Span } from '../time/instant';
import { dayOf, instantAt } from '../time/zone';
import { isClockSetBack } from '../work/clock';
import { breakStart, type Sitting } from '../work/sitting';
import type { TimesPlan } from './picked';
import { wholeMinute } from './stamps';
import { isOverlong } from './stillWorking';

export const USUAL_SHIFT = 8 * HOUR;
const USUAL_BREAK = 30 * MINUTE;
const FEW_HOURS = 6 * HOUR;

export function closed({ start, end }: Span, now: Instant): TimesPlan['shown'] {
  return { start, end: end ?? Math.max(start, now) };
}

export function planSitting(sitting: Sitting, now: Instant): TimesPlan {
  const { zone, start, end } = sitting;
  if (end === null)
    return { zone, shown: { start, end: start }, isStartOnly: true, startNear: start };
  // The date stays put, unless the start moves only a few hours and so crosses midnight.
  const noon = instantAt({ day: dayOf(start, zone), hour: 12, minute: 0 }, zone);
  const startNear = Math.min(Math.max(noon, start - FEW_HOURS), start + FEW_HOURS);
  return { zone, shown: closed(sitting, now), startNear };
}

/** For a task, break or note. */
export function planSpan({ zone }: Sitting, span: Span, now: Instant): TimesPlan {
  const shown = closed(span, now);
  return {
    zone,
    shown,
    isStartOnly: span.end === null,
    startNear: wholeMinute((shown.start + shown.end) / 2),
  };
}

/** For a new break or a split, which is offered in the middle of `span`. */
export function planMiddle({ zone }: Sitting, span: Span, now: Instant): TimesPlan {
  const whole = closed(span, now);
  const start = wholeMinute((whole.start + whole.end) / 2);
  const end = Math.min(start + USUAL_BREAK, wholeMinute((start + whole.end) / 2));
  return { zone, shown: { start, end }, startNear: start };
}

function longestSegment({ segments }: Sitting, now: Instant): Span {
  return segments.reduce((a, b) => (spanSeconds(b, now) > spanSeconds(a, now) ? b : a));
}

export function planNewBreak(sitting: Sitting, now: Instant): TimesPlan {
  return planMiddle(sitting, longestSegment(sitting, now), now);
}

/** A forgotten clock was most likely left during its longest stretch, after a usual shift. */
export function planStop(sitting: Sitting, now: Instant): TimesPlan {
  const { zone, start } = sitting;
  const shown = { start, end: breakStart(sitting) ?? now };
  if (isClockSetBack(sitting, now) || !isOverlong(sitting, now)) return { zone, shown };
  const longest = longestSegment(sitting, now);
  const likely = wholeMinute(Math.max(start + USUAL_SHIFT, longest.start + HOUR));
  return { zone, shown: { start, end: Math.min(likely, shown.end) }, endAfter: longest.start };
}
