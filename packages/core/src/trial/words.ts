import { formatCents, formatShortAmount } from '../money/format';
import type { Watch } from '../month/figures';
import { nearMark } from '../month/threshold';
import { count } from '../text';
import { monthOf, yearOf, type Month } from '../time/calendar';
import { speakDuration } from '../time/format';
import type { Instant } from '../time/instant';
import { EIGHTY_HOURS, selfEmployedSeconds } from './hours';
import type { Entry, Ledger, Verdict } from './ledger';
import type { Doubt, Reason, TrialMonth } from './month';
import { TRIAL_MONTHS } from './window';

/** Rounded up, so that a second past 80 hours never reads as exactly 80. */
export function upToMinute(seconds: number): number {
  return Math.ceil(seconds / 60) * 60;
}

/** "$1,210", or "2027’s $1,270" where another year's amount stands in. */
function amountWords({ month, figure }: TrialMonth): string {
  const amount = formatShortAmount(figure.amount);
  return figure.year === yearOf(month) ? amount : `${figure.year}’s ${amount}`;
}

const SENTENCES: Record<Reason | Doubt, (month: TrialMonth) => string> = {
  earnings: month => `Earned ${formatCents(month.earnings)}, more than ${amountWords(month)}.`,
  hours: month =>
    `Worked ${speakDuration(upToMinute(month.selfEmployedSeconds))} for yourself, more than 80 hours.`,
  'unmarked-hours': month =>
    `Worked ${speakDuration(upToMinute(month.selfEmployedSeconds + month.unmarkedSeconds))} that may be self-employed, more than 80 hours. Mark each client as an employer or a customer.`,
  'no-amount': ({ month }) => `The amount for ${yearOf(month)} is not known, and may be lower.`,
  'days-worked': ({ worked }) => `Your timesheet for its days comes to ${formatCents(worked)}.`,
  'pay-date': ({ paid }) => `Paychecks dated in it come to ${formatCents(paid)}.`,
};

/** Why a month may count, or why it may not. */
export function explainMonth(month: TrialMonth): string {
  const sentences = [...month.reasons, ...month.doubts].map(key => SENTENCES[key](month));
  if (month.reasons.length > 0) return sentences.join(' ');
  const earned =
    month.earnings === 0
      ? 'No earnings are recorded.'
      : `Earned ${formatCents(month.earnings)}, not more than ${amountWords(month)}.`;
  return [earned, ...sentences].join(' ');
}

const VERDICTS: Record<Verdict, string> = {
  'may-count': 'May count',
  check: 'Check',
  clear: 'May not count',
};

export function verdictWords({ verdict, ruling }: Pick<Entry, 'verdict' | 'ruling'>): string {
  if (!ruling) return VERDICTS[verdict];
  return ruling.counts ? 'Added by you' : 'Left out by you';
}

function placeWords({ month, verdict }: Entry, { used, ninth }: Ledger, thisMonth: Month): string {
  if (ninth !== null && month > ninth) return 'After the ninth month.';
  if (month > thisMonth) return 'Paid ahead.';
  if (month === thisMonth) return 'Still in progress.';
  return verdict === 'may-count' && !used.includes(month) ? 'Outside the 60 months.' : '';
}

export function explainEntry(entry: Entry, ledger: Ledger, thisMonth: Month): string {
  const { ruling, estimate } = entry;
  const estimated = estimate ? explainMonth(estimate) : 'Your own answer.';
  const reason = ruling && ruling.note !== '' ? ruling.note : estimated;
  return `${placeWords(entry, ledger, thisMonth)} ${reason}`.trim();
}

/** "3 of 9 may count, and 1 more month to check" */
export function countWords({ used, toCheck, ninth }: Ledger): string {
  const more =
    toCheck > 0 && ninth === null ? `, and ${count(toCheck, 'more month')} to check` : '';
  return `${used.length} of ${TRIAL_MONTHS} may count${more}`;
}

export function hoursLeftWords(seconds: number, hasEnded = false): string {
  if (seconds > EIGHTY_HOURS) return 'More than 80 hours, so this month may count.';
  if (hasEnded) return 'Not more than 80 hours.';
  if (seconds === EIGHTY_HOURS) return 'Exactly 80 hours. Any more may use a trial month.';
  return `${speakDuration(EIGHTY_HOURS - upToMinute(seconds))} left. More than 80 hours may use a trial month, however little they pay.`;
}

/** For someone who watches the trial work amount, and is near to using a month by hours alone. */
export function hoursWarning(
  { work, threshold }: Watch,
  now: Instant,
): { title: string; message: string } | null {
  if (threshold.preset !== 'trial-work') return null;
  const seconds = selfEmployedSeconds(work, monthOf(work.range.from), now);
  if (seconds < nearMark(EIGHTY_HOURS)) return null;
  const title = `${seconds > EIGHTY_HOURS ? 'Over' : 'Near'} 80 self-employed hours`;
  return { title, message: hoursLeftWords(seconds) };
}
