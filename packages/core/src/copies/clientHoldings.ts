import { count } from '../text';
import { speakDuration } from '../time/format';
import { inWords } from './contents';

export interface ClientHoldings {
  sittings: number;
  /** How many of the sittings are running. */
  running: number;
  seconds: number;
  notes: number;
  paychecks: number;
  /** Logged wage reports that name the client. They stay. */
  reports: number;
}

/** "40 sittings (80 hours), 3 notes and 1 paycheck". Null if nothing was recorded for the client. */
export function describeHoldings({
  sittings,
  seconds,
  notes,
  paychecks,
}: ClientHoldings): string | null {
  const parts = [
    sittings > 0 && `${count(sittings, 'sitting')} (${speakDuration(seconds)})`,
    notes > 0 && count(notes, 'note'),
    paychecks > 0 && count(paychecks, 'paycheck'),
  ];
  return inWords(parts.filter(part => part !== false)) || null;
}
