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
