import type { Cents } from '../money/money';
import type { PaidTotals } from './split';
import type { WageTotals } from './wageReport';

/** A month's gross, counted three ways. */
export interface ThreeWays extends PaidTotals {
  worked: Cents;
}

export type Way = keyof ThreeWays;

export const WAYS: readonly Way[] = ['worked', 'paid', 'byPeriod'];

export const WAY_NAMES: Record<Way, string> = {
  worked: 'By day worked',
  paid: 'By pay date',
  byPeriod: 'By pay period',
};

export function threeWaysOf({ figures, paid, byPeriod }: WageTotals): ThreeWays {
  return { worked: figures.cents ?? 0, paid, byPeriod };
}

/** The ways that are over the amount while another is not. Exactly the amount is not over. */
export function waysOverAlone(totals: ThreeWays, amount: Cents): Way[] {
  const over = WAYS.filter(way => totals[way] > amount);
  return over.length === WAYS.length ? [] : over;
}
