import type { Id } from '../id';
import type { DecimalText } from '../money/money';
import { addDays, type Day } from '../time/calendar';
import { SECOND, type Instant, type Zone } from '../time/instant';
import { dayOf, startOfDay } from '../time/zone';
import type { Sitting } from './sitting';

/** Seconds worked in one sitting on one day: all that pricing needs. It may have gaps. */
export interface Stint {
  clientId: Id;
  sittingId: Id;
  taskId: Id;
  day: Day;
  start: Instant;
  seconds: number;
  /** The day the sitting began, which fixes its rate. */
  beganOn: Day;
  ownRate: DecimalText | null;
}

/** The part of one segment that falls on one local day. It has no gaps. */
export interface Slice extends Stint {
  end: Instant;
  zone: Zone;
}

/** Cuts work on a task at each midnight of the sitting's zone. */
export function cutIntoDays(sitting: Sitting, taskId: Id, from: Instant, until: Instant): Slice[] {
  const { id: sittingId, clientId, zone, ownRate } = sitting;
  const beganOn = dayOf(sitting.start, zone);
  const slices: Slice[] = [];
  for (let start = from, day = dayOf(from, zone); start < until; day = addDays(day, 1)) {
    const end = Math.min(until, startOfDay(addDays(day, 1), zone));
    if (end <= start) continue;
    slices.push({
      clientId,
      sittingId,
      taskId,
      day,
      start,
      end,
      seconds: (end - start) / SECOND,
      beganOn,
      ownRate,
      zone,
    });
    start = end;
  }
  return slices;
}

/** The slices that the record stores. The open segment grows, so it is cut when it is read. */
export function closedSlices(sitting: Sitting): Slice[] {
  return sitting.segments.flatMap(({ taskId, start, end }) =>
    end === null ? [] : cutIntoDays(sitting, taskId, start, end),
  );
}
