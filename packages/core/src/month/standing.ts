import { Money, type Cents } from '../money/money';
import { addDays, daysBetween, type Day, type DayRange } from '../time/calendar';
import { SECOND, type Instant, type Zone } from '../time/instant';
import type { TimeOfDay } from '../time/zone';
import { grossOf, type Priced } from '../work/pricing';
import type { Slice } from '../work/slices';

interface Crossing {
  at: Instant;
  /** Of the sitting in which it happened. */
  zone: Zone;
}

/** Where a month's gross stands against its amount. */
export type Standing =
  | ({ state: 'reached' | 'over' } & Crossing)
  /** A null time is the end of that day. */
  | { state: 'projected'; on: Day; time: TimeOfDay | null }
  | { state: 'not-on-pace' }
  /** The month has ended. */
  | { state: 'under' };

const MINUTES_PER_DAY = 24 * 60;

/** The piece whose pay, increment included, brings gross to the amount. */
function decidingPiece(priced: readonly Priced[], before: Money, amount: Cents): Slice {
  const [first, second] = priced;
  if (!first) throw new Error('The amount has not been met');
  if (!second) return first.piece;
  const earlier = priced.slice(0, priced.length / 2);
  const halfway = before.plus(grossOf(earlier));
  return halfway.cents() >= amount
    ? decidingPiece(earlier, before, amount)
    : decidingPiece(priced.slice(earlier.length), halfway, amount);
}

/** The first second at which gross, to the cent, met an amount that it has met. */
function crossingOf(priced: readonly Priced[], amount: Cents): Crossing {
  const { sittingId, zone } = decidingPiece(priced, Money.zero, amount);
  const first = priced.findIndex(({ piece }) => piece.sittingId === sittingId);
  let gross = grossOf(priced.slice(0, first));
  let at = 0;
  for (const { piece, rate, overtimeSeconds, overtimeRate } of priced.slice(first)) {
    if (piece.sittingId !== sittingId) break;
    at = piece.start;
    for (const [hourly, seconds] of [
      [rate, piece.seconds - overtimeSeconds],
      [overtimeRate, overtimeSeconds],
    ] as const) {
      const after = gross.plus(Money.earned(hourly, seconds));
      if (after.cents() >= amount)
        return { at: at + gross.secondsUntil(amount, hourly) * SECOND, zone };
      gross = after;
      at += seconds * SECOND;
    }
  }
  // The time worked fell short, so it was the billing increment, which is added at the stop.
  return { at, zone };
}

/** Carries the average per elapsed day forward. Today counts as a whole day. */
function projection(gross: Cents, amount: Cents, month: DayRange, today: Day): Standing {
  if (today >= month.until) return { state: 'under' };
  const elapsedDays = Math.max(1, daysBetween(month.from, today) + 1);
  // The reach point is this over gross. Whole numbers keep 20.0 days from becoming 20.000001.
  const scaled = amount * elapsedDays;
  if (scaled > gross * daysBetween(month.from, month.until)) return { state: 'not-on-pace' };

  const rest = scaled % gross;
  const wholeDays = (scaled - rest) / gross;
  if (rest === 0) return { state: 'projected', on: addDays(month.from, wholeDays - 1), time: null };
  const minutes = Math.floor((rest * MINUTES_PER_DAY) / gross);
  return {
    state: 'projected',
    on: addDays(month.from, wholeDays),
    time: { hour: Math.floor(minutes / 60), minute: minutes % 60 },
  };
}

export function standingOf(
  { priced, gross }: { priced: readonly Priced[]; gross: Cents },
  amount: Cents,
  month: DayRange,
  today: Day,
): Standing {
  if (gross < amount) return projection(gross, amount, month, today);
  return { state: gross > amount ? 'over' : 'reached', ...crossingOf(priced, amount) };
}
