import { thresholdIn, type ThresholdHistory } from '../month/threshold';
import type { Month } from '../time/calendar';
import type { Instant } from '../time/instant';
import { ledgerOf, type LedgerSource } from './ledger';
import { countWords } from './words';

/** What the Month tab says of the trial. */
export interface Glance {
  words: string;
  ninth: Month | null;
  /** Whether the month on view could be a trial month. */
  isInTrial: boolean;
}

/** Null for someone who has no Social Security preset and keeps no count. */
export function glanceAt(
  { history, ledger: source }: { history: ThresholdHistory; ledger: LedgerSource | null },
  month: Month,
  thisMonth: Month,
  now: Instant,
): Glance | null {
  if (!source) {
    const hasPreset = [month, thisMonth].some(each => thresholdIn(history, each)?.preset);
    return hasPreset ? { words: 'Keep count of your nine', ninth: null, isInTrial: true } : null;
  }
  const ledger = ledgerOf(source, now);
  const { ninth } = ledger;
  const isInTrial = month >= source.firstMonth && month <= (ninth ?? month);
  return { words: countWords(ledger), ninth, isInTrial };
}
