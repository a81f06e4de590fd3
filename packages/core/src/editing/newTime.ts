import { groupBy } from '../collections';
import { addDays } from '../time/calendar';
import { HOUR, type Instant, type Moment } from '../time/instant';
import { instantAt, startOfDay } from '../time/zone';
import type { Work } from '../work/pricing';
import type { TimesPlan } from './picked';
import { closed, USUAL_SHIFT } from './plans';
import { wholeMinute } from './stamps';

type Stretch = TimesPlan['shown'];

const lengthOf = ({ start, end }: Stretch): number => end - start;

/** The parts of `bounds` that `taken`, which is in order, leaves free. */
function gapsIn(bounds: Stretch, taken: readonly Stretch[]): Stretch[] {
  return [bounds.start, ...taken.map(({ end }) => end)]
    .map((start, index) => ({
      start: wholeMinute(start),
      end: wholeMinute(taken[index]?.start ?? bounds.end),
    }))
    .filter(gap => lengthOf(gap) > 0);
}

/** Each sitting with its breaks, since no other sitting can go in one. */
function sittingSpans({ pieces, running }: Work, now: Instant): Stretch[] {
  const stopped = pieces.filter(piece => !running || piece.sittingId !== running.id);
  const spans = Array.from(groupBy(stopped, piece => piece.sittingId).values(), own => ({
    start: own[0].start,
    end: (own.at(-1) ?? own[0]).end,
  }));
  return running ? [...spans, closed(running, now)] : spans;
}

function freeStretch(work: Work, { now, zone }: Moment): Stretch {
  const day = work.range.from;
  const soFar = {
    start: startOfDay(day, zone),
    end: Math.min(now, startOfDay(addDays(day, 1), zone)),
  };
  // With overtime, the work also covers the days around this one.
  const taken = sittingSpans(work, now).filter(
    ({ start, end }) => end > soFar.start && start < soFar.end,
  );
  const nine = instantAt({ day, hour: 9, minute: 0 }, zone);
  if (taken.length === 0 && nine + USUAL_SHIFT <= now)
    return { start: nine, end: nine + USUAL_SHIFT };

  const gaps = gapsIn(soFar, taken);
  const gap = gaps.filter(each => lengthOf(each) >= HOUR).at(-1) ?? gaps.at(-1);
  if (!gap) {
    const end = wholeMinute(Math.min(soFar.start, work.running?.start ?? Infinity));
    return { start: end - HOUR, end };
  }
  return gap.start === soFar.start
    ? { ...gap, start: Math.max(gap.start, gap.end - HOUR) }
    : { ...gap, end: Math.min(gap.end, gap.start + HOUR) };
}

/** Nine to five on an empty day, else a free hour beside its work. `work` is that one day's. */
export function planNewTime(work: Work, at: Moment): TimesPlan {
  return { zone: at.zone, shown: freeStretch(work, at), mayBeLastNight: true };
}
