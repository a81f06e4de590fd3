import { addMonths, type Month } from '../time/calendar';

export const TRIAL_MONTHS = 9;
const WINDOW_MONTHS = 60;

/** The first of the 60 months that end with `last`. */
export function windowStart(last: Month): Month {
  return addMonths(last, 1 - WINDOW_MONTHS);
}

function windowEnding(months: readonly Month[], last: Month): Month[] {
  const first = windowStart(last);
  return months.filter(month => month >= first && month <= last);
}

/** Of months in order, the first that makes nine within 60. */
export function ninthOf(months: readonly Month[]): Month | null {
  return months.find(month => windowEnding(months, month).length >= TRIAL_MONTHS) ?? null;
}

/** The months that make up the count: the first nine, or else those that can still be among nine. */
export function usedOf(months: readonly Month[], thisMonth: Month): Month[] {
  const ninth = ninthOf(months);
  if (ninth !== null) return windowEnding(months, ninth);
  // Pay logged ahead can put a month that has not begun over the amount.
  return [thisMonth, ...months.filter(month => month > thisMonth)]
    .map(last => windowEnding(months, last))
    .reduce((most, each) => (each.length > most.length ? each : most));
}
