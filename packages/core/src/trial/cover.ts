import { groupBy, sumBy } from '../collections';
import type { Cents } from '../money/money';
import type { Paycheck } from '../paychecks/paycheck';
import { grossOf, type Priced } from '../work/pricing';
import type { Stint } from '../work/slices';

/**
 * How the pay for a period fits the clock's figure for it. A bonus also has a period, and must not
 * hide the wages for those days when the regular paycheck has not been logged.
 *
 * - `regular` pay takes the clock's place.
 * - `doubtful` pay does too, but is far enough off that it could be a bonus.
 * - `extra` pay is too small to be the wages, so it counts on top of the clock.
 */
export type Cover = 'regular' | 'doubtful' | 'extra';

const STRENGTH: Record<Cover, number> = { extra: 0, doubtful: 1, regular: 2 };

function coverBy(pay: Cents, clock: Cents): Cover {
  if (pay < clock * 0.5) return 'extra';
  return pay < clock * 0.9 || pay > clock * 1.5 ? 'doubtful' : 'regular';
}

/** The best cover that each piece of work has. Work outside every pay period has none. */
export function coverOf(
  priced: readonly Priced<Stint>[],
  paychecks: readonly Paycheck[],
): Map<Priced<Stint>, Cover> {
  const workFor = groupBy(priced, ({ piece }) => piece.clientId);
  const periods = groupBy(
    paychecks,
    ({ clientId, periodStart, periodEnd }) => `${clientId} ${periodStart} ${periodEnd}`,
  );
  const covers = new Map<Priced<Stint>, Cover>();
  for (const samePeriod of periods.values()) {
    const [{ clientId, periodStart, periodEnd }] = samePeriod;
    const within = (workFor.get(clientId) ?? []).filter(
      ({ piece }) => piece.day >= periodStart && piece.day <= periodEnd,
    );
    const pay = sumBy(samePeriod, ({ gross }) => gross);
    const cover = coverBy(pay, grossOf(within).cents());
    for (const entry of within)
      if (STRENGTH[cover] >= STRENGTH[covers.get(entry) ?? 'extra']) covers.set(entry, cover);
  }
  return covers;
}
