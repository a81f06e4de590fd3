import { groupBy } from '../collections';
import { Money, type Cents } from '../money/money';
import { addDays, daysBetween, type Day, type DayRange } from '../time/calendar';
import { SECOND, type Instant, type Zone } from '../time/instant';
import type { TimeOfDay } from '../time/zone';
import { grossOf, type Priced } from '../work/pricing';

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

function crossingWithin(sitting: [Priced, ...Priced[]], before: Money, amount: Cents): Crossing {
  const { zone } = sitting[0].piece;
  let gross = before;
  let at = sitting[0].piece.start;
  for (const { piece, rate, overtimeSeconds, overtimeRate } of sitting) {
    at = piece.start;
    for (const [hourly, seconds] of [
      [rate, piece.seconds - overtimeSeconds],
      [overtimeRate, overtimeSeconds],
    ] as const) {
      const needed = gross.secondsUntil(amount, hourly);
      if (needed <= seconds) return { at: at + needed * SECOND, zone };
      gross = gross.plus(Money.earned(hourly, seconds));
      at += seconds * SECOND;
    }
  }
  // The time worked fell short, so it was the billing increment, which is added at the stop.
  return { at, zone };
}

/** The first second at which gross, to the cent, met an amount that it has met. */
function crossingOf(priced: readonly Priced[], amount: Cents): Crossing {
  let before = Money.zero;
  for (const sitting of groupBy(priced, ({ piece }) => piece.sittingId).values()) {
    const after = before.plus(grossOf(sitting));
    if (after.cents() >= amount) return crossingWithin(sitting, before, amount);
    before = after;
  }
  throw new Error('The amount has not been met');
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
