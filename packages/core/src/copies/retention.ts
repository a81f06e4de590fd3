import { groupBy } from '../collections';
import { monthOf, UTC_DAY } from '../time/calendar';
import { HOUR, type Instant, type Zone } from '../time/instant';
import { dayOf } from '../time/zone';
import { rowCountOf, safetyNumberOf, safetyReasonOf, savedAtOf } from './names';

const DAILY_COPIES = 7;
const MONTHLY_COPIES = 3;
const SAFETY_COPIES = 3;
const SAFETY_DAYS = 30;

export const SAFETY_PROMISE = `A safety copy is saved on this phone first. The last ${SAFETY_COPIES} are kept, for ${SAFETY_DAYS} days at most.`;

/**
 * Which of one install's copies, given in the order it wrote them, can go. Each kept day and
 * month keeps its last copy, and its fullest if the record has shrunk since. Periods are counted,
 * not aged, so neither a wrong clock nor a long pause removes more than an ordinary day would.
 */
export function outdatedCopies(written: readonly string[], zone: Zone): string[] {
  const newestFirst = [...written].reverse();
  const dayOfCopy = (name: string): string => dayOf(savedAtOf(name) ?? 0, zone);
  const days = [...groupBy(newestFirst, dayOfCopy).values()];
  const months = [...groupBy(newestFirst, name => monthOf(dayOfCopy(name))).values()];
  // The month under way is not one of the three.
  const periods = [...days.slice(0, DAILY_COPIES), ...months.slice(0, 1 + MONTHLY_COPIES)];

  const kept = periods.flatMap(names => [
    names[0],
    names.reduce((fullest, name) => (rowCountOf(name) > rowCountOf(fullest) ? name : fullest)),
  ]);
  return written.filter(name => !kept.includes(name));
}

/** Saved between two restores in one hour, it holds little but the copy that was being tried. */
function isOfTriedCopy(name: string, previous = ''): boolean {
  const apart = Math.abs((savedAtOf(name) ?? 0) - (savedAtOf(previous) ?? 0));
  return apart < HOUR && [name, previous].every(each => safetyReasonOf(each) === 'restore');
}

/** Trying one copy after another must not push out the record from before the first try. */
export function outdatedSafetyCopies(names: readonly string[], now: Instant): string[] {
  const newestFirst = names
    .filter(name => now - (savedAtOf(name) ?? 0) < SAFETY_DAYS * UTC_DAY)
    .sort((a, b) => safetyNumberOf(b) - safetyNumberOf(a));
  const tried = newestFirst.filter(
    (name, index) => index > 0 && isOfTriedCopy(name, newestFirst[index + 1]),
  );
  const byWorth = [...newestFirst.filter(name => !tried.includes(name)), ...tried];
  return names.filter(name => !byWorth.slice(0, SAFETY_COPIES).includes(name));
}
