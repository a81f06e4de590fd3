import type { Month } from '../time/calendar';
import type { Instant } from '../time/instant';
import { trialMonths, type TrialMonth, type TrialSource } from './month';
import type { Ruling } from './ruling';
import { ninthOf, usedOf, windowStart } from './window';

export type Verdict = 'may-count' | 'check' | 'clear';

/** A month with an estimate, the user's own word, or both. */
export interface Entry {
  month: Month;
  estimate: TrialMonth | null;
  ruling: Ruling | null;
  verdict: Verdict;
}

export interface LedgerSource {
  firstMonth: Month;
  thisMonth: Month;
  rulings: Ruling[];
  /** Months that a running clock cannot change. */
  settled: TrialMonth[];
  /** The months after those. Null when the settled ones already make nine. */
  open: TrialSource | null;
}

export interface Ledger {
  /** Earliest first. Estimates end at the ninth month. */
  entries: Entry[];
  used: Month[];
  ninth: Month | null;
  /** How many recent months are not in the count, but could belong there. */
  toCheck: number;
  /** Whether the count would reach nine if every month in doubt were in it. */
  isNineInDoubt: boolean;
}

export function verdictOf({ reasons, doubts }: TrialMonth): Verdict {
  if (reasons.length > 0) return 'may-count';
  return doubts.length > 0 ? 'check' : 'clear';
}

function entriesOf(estimates: readonly TrialMonth[], rulings: readonly Ruling[]): Entry[] {
  const entries = new Map<Month, Entry>();
  for (const estimate of estimates) {
    const { month } = estimate;
    entries.set(month, { month, estimate, ruling: null, verdict: verdictOf(estimate) });
  }
  for (const ruling of rulings) {
    const { month, counts } = ruling;
    const estimate = entries.get(month)?.estimate ?? null;
    entries.set(month, { month, estimate, ruling, verdict: counts ? 'may-count' : 'clear' });
  }
  return [...entries.values()].sort((a, b) => (a.month < b.month ? -1 : 1));
}

function monthsWith(entries: readonly Entry[], ...verdicts: Verdict[]): Month[] {
  return entries.filter(({ verdict }) => verdicts.includes(verdict)).map(({ month }) => month);
}

/** Whether nine fall before `month`, so that nothing from then on can change the count. */
export function hasNineBefore(
  month: Month,
  estimates: readonly TrialMonth[],
  rulings: readonly Ruling[],
): boolean {
  const ninth = ninthOf(monthsWith(entriesOf(estimates, rulings), 'may-count'));
  return ninth !== null && ninth < month;
}

export function ledgerOf(
  { thisMonth, rulings, settled, open }: LedgerSource,
  now: Instant,
): Ledger {
  const all = entriesOf(open ? [...settled, ...trialMonths(open, now)] : settled, rulings);
  const counting = monthsWith(all, 'may-count');
  const ninth = ninthOf(counting);
  const entries = all.filter(({ month, ruling }) => ninth === null || month <= ninth || ruling);
  const since = windowStart(ninth ?? thisMonth);
  return {
    entries,
    used: usedOf(counting, thisMonth),
    ninth,
    toCheck: monthsWith(entries, 'check').filter(month => month >= since).length,
    isNineInDoubt: ninth === null && ninthOf(monthsWith(all, 'may-count', 'check')) !== null,
  };
}
