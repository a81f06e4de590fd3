import { Refusal } from '../refusal';
import { HOUR, MINUTE, type Instant, type Span } from '../time/instant';
import { notesCutAt, segmentAt, withSegments, type Segment, type Sitting } from '../work/sitting';

const LONGEST_DAYS = 7;

export function wholeMinute(instant: Instant): Instant {
  return Math.floor(instant / MINUTE) * MINUTE;
}

export function stampsOf(spans: readonly Span[]): Instant[] {
  return spans.flatMap(({ start, end }) => (end === null ? [start] : [start, end]));
}

/** Screens show minutes, so a time that reads the same as one of `stamps` means that stamp. */
export function placeTime(
  entered: Instant,
  stamps: readonly Instant[],
  now: Instant,
  field: keyof Span,
): Instant {
  if (stamps.includes(entered)) return entered;
  if (entered > now) throw new Refusal('That time has not come yet. Choose now or earlier.', field);
  if (entered < 0) throw new Refusal('Choose a date in 1970 or later.', field);
  return stamps.find(stamp => wholeMinute(stamp) === entered) ?? entered;
}

export function placeSpan(entered: Span, stamps: readonly Instant[], now: Instant): Span {
  const start = placeTime(entered.start, stamps, now, 'start');
  const end = entered.end === null ? null : placeTime(entered.end, stamps, now, 'end');
  if (end !== null && end <= start)
    throw new Refusal('Choose an end that is after the start.', 'end');
  return { start, end };
}

/** New times for `span`. One that is still going takes no end, and one that is over keeps one. */
export function timesFor(span: Span, { start, end }: Span): Span {
  return { start, end: span.end === null ? null : (end ?? span.end) };
}

export function isSameSpan(a: Span, b: Span): boolean {
  return a.start === b.start && a.end === b.end;
}

/** The sitting with times set by hand. Each note goes under the task now at its start. */
export function retimed(sitting: Sitting, segments: readonly Segment[], now: Instant): Sitting {
  if (segments.every(({ start, end }) => start === end))
    throw new Refusal('That would leave no time worked in this sitting.');
  const changed = withSegments(sitting, segments);

  // A forgotten clock may be over the limit already, and can still be shortened.
  const lengthOf = ({ start, end }: Span): number => (end ?? now) - start;
  if (lengthOf(changed) > Math.max(LONGEST_DAYS * 24 * HOUR, lengthOf(sitting)))
    throw new Refusal(`A sitting can be at most ${LONGEST_DAYS} days long. Check the dates.`);

  const end = changed.end ?? Infinity;
  const notes = end < (sitting.end ?? Infinity) ? notesCutAt(changed.notes, end) : changed.notes;
  return {
    ...changed,
    byHand:
      sitting.byHand || stampsOf(changed.segments).join() !== stampsOf(sitting.segments).join(),
    notes: notes.map(note => ({ ...note, segmentId: segmentAt(changed, note.start).id })),
  };
}
