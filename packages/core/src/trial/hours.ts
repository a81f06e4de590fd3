import { monthOf, type Month } from '../time/calendar';
import type { Instant } from '../time/instant';
import type { Client } from '../work/client';
import { priceWork, secondsOf, type Priced, type Work } from '../work/pricing';
import type { Stint } from '../work/slices';

export const EIGHTY_HOURS = 80 * 3600;

/** Time worked, not time billed, for the clients of one kind. */
export function secondsFor(
  kind: Client['kind'],
  priced: readonly Priced<Stint>[],
  clients: readonly Client[],
): number {
  const ids = new Set(clients.filter(client => client.kind === kind).map(({ id }) => id));
  return secondsOf(priced.filter(({ piece }) => ids.has(piece.clientId)));
}

export function selfEmployedSeconds(work: Work<Stint>, month: Month, now: Instant): number {
  const priced = priceWork(work, now).filter(({ piece }) => monthOf(piece.day) === month);
  return secondsFor('self-employed', priced, work.clients);
}
