import { groupBy } from '../collections';
import type { Id } from '../id';
import { ALL_TIME, dayRange, type DayRange } from '../time/calendar';
import { spanSeconds, type Instant, type Span, type Zone } from '../time/instant';
import { dayOf } from '../time/zone';
import { toMinute, type Totals } from '../today/totals';
import { grossOf, priceWork, secondsOf, type Work } from '../work/pricing';
import { workedSeconds, type Sitting } from '../work/sitting';
import { closedSlices, type Stint } from '../work/slices';

export interface SittingTotals extends Totals {
  breakSeconds: number;
}

export function daysOfSitting({ start, end, zone }: Sitting): DayRange {
  const from = dayOf(start, zone);
  return end === null ? { from, until: ALL_TIME.until } : dayRange(from, dayOf(end, zone));
}

/** Prices a sitting, saved or not, among the rest of its client's work on those days. */
export function sittingTotals(work: Work<Stint>, sitting: Sitting, now: Instant): SittingTotals {
  const pieces = [
    ...work.pieces.filter(piece => piece.sittingId !== sitting.id),
    ...closedSlices(sitting),
  ].sort((a, b) => a.start - b.start);
  const running = sitting.end === null ? sitting : null;
  const own = priceWork({ ...work, pieces, running }, now).filter(
    ({ piece }) => piece.sittingId === sitting.id,
  );
  const seconds = workedSeconds(sitting, now);
  return {
    seconds,
    cents: grossOf(own).cents(),
    breakSeconds: Math.max(0, spanSeconds(sitting, now) - seconds),
  };
}

/** A sitting's share of a range of days. */
interface SittingShare extends Span {
  id: Id;
  clientName: string;
  zone: Zone;
  seconds: number;
}

export function sittingShares(work: Work, now: Instant): SittingShare[] {
  const bySitting = groupBy(priceWork(work, now), ({ piece }) => piece.sittingId);
  return Array.from(bySitting, ([id, priced]) => {
    const { clientId, zone, start } = priced[0].piece;
    return {
      id,
      clientName: work.clients.find(client => client.id === clientId)?.name ?? '',
      zone,
      start,
      end: id === work.running?.id ? null : (priced.at(-1)?.piece.end ?? start),
      seconds: toMinute(secondsOf(priced)),
    };
  });
}
