import { thresholdIn, type ThresholdHistory } from '../month/threshold';
import { addMonths, type Month } from '../time/calendar';
import type { Instant } from '../time/instant';
import { ledgerOf, type LedgerSource } from './ledger';
import { countWords } from './words';

/** What the Month tab says of the trial. */
export interface Glance {
  words: string;
  /** The ninth month, until the user has chosen what to watch after it. */
  newNinth: Month | null;
  /** Whether the month on view could be a trial month. */
  isInTrial: boolean;
}

function hasMovedOn(history: ThresholdHistory, ninth: Month, thisMonth: Month): boolean {
  const last = history.changes.at(-1);
  const hasChosenSince = last && last.from > ninth && last.setting?.preset !== 'trial-work';
  return hasChosenSince === true || watchesSgaAfter(history, ninth, thisMonth);
}

export function watchesSgaAfter(
  history: ThresholdHistory,
  ninth: Month,
  thisMonth: Month,
): boolean {
  const preset = thresholdIn(history, ninth < thisMonth ? thisMonth : addMonths(ninth, 1))?.preset;
  return preset === 'sga' || preset === 'sga-blind';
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
    return hasPreset ? { words: 'Keep count of your nine', newNinth: null, isInTrial: true } : null;
  }
  const ledger = ledgerOf(source, now);
  const { ninth } = ledger;
  const isInTrial = month >= source.firstMonth && month <= (ninth ?? month);
  const isNew =
    ninth !== null &&
    (month >= ninth || month >= thisMonth) &&
    !hasMovedOn(history, ninth, thisMonth);
  return { words: countWords(ledger), newNinth: isNew ? ninth : null, isInTrial };
}
