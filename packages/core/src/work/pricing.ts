import type { Id } from '../id';
import { Exact, Money, type DecimalText } from '../money/money';
import { memoize } from '../collections';
import { addDays, holds, inForce, weekOf, type Day, type DayRange } from '../time/calendar';
import type { Instant } from '../time/instant';
import { startOfDay } from '../time/zone';
import { rateOn, type Client, type Overtime } from './client';
import { lastSegment, type Sitting } from './sitting';
import { cutIntoDays, type Slice, type Stint } from './slices';

/** What the record holds for a range of days. It can be priced at any `now` without SQL. */
export interface Work<Piece extends Stint = Slice> {
  range: DayRange;
  /** Rates that ended before any of this work began may be left out. */
  clients: Client[];
  /** Finished work in order of time, over `pricingRange(range, clients)`. */
  pieces: Piece[];
  /** The running sitting, if it is for one of these clients. */
  running: Sitting | null;
}

/** A piece of work and how it is paid. */
export interface Priced<Piece extends Stint = Slice> {
  piece: Piece;
  rate: DecimalText;
  /** The last so many of the piece's seconds are paid at `overtimeRate`. */
  overtimeSeconds: number;
  overtimeRate: DecimalText;
  /** Added by a billing increment, on the task's last piece in that sitting and day. */
  roundingSeconds: number;
}

export interface PricingOptions {
  /** Rounds the running sitting up to its increments too, as a stop at `now` would. */
  asIfStopped?: boolean;
}

function hasOvertime(client: Client): boolean {
  return client.payRules.some(rule => rule.overtime);
}

/** Overtime depends on the rest of the week, so it takes more days to price than are asked for. */
export function overtimeRange(range: DayRange): DayRange {
  // After a flight east over the date line, earlier work can carry a later date.
  return { from: addDays(range.from, -6), until: addDays(range.until, 2) };
}

export function pricingRange(range: DayRange, clients: readonly Client[]): DayRange {
  return clients.some(hasOvertime) ? overtimeRange(range) : range;
}

function openSlices({ running, range, clients }: Work<Stint>, now: Instant): Slice[] {
  if (!running) return [];
  const { taskId, start, end } = lastSegment(running);
  if (end !== null) return [];
  const { from, until } = pricingRange(range, clients);
  return cutIntoDays(
    running,
    taskId,
    Math.max(start, startOfDay(from, running.zone)),
    Math.min(now, startOfDay(until, running.zone)),
  );
}

/** Seconds so far in one client's day or week. */
interface Tally {
  seconds: number;
}

/** Adds to a tally, and returns how many of the added seconds are within the limit. */
function addWithin(tally: Tally, seconds: number, limit: number): number {
  const room = limit - tally.seconds;
  tally.seconds += seconds;
  return Math.max(0, Math.min(seconds, room));
}

const multipliedBy = memoize((multiplier: DecimalText) =>
  memoize((rate: DecimalText) => new Exact(rate).times(multiplier).toFixed()),
);

type Adjust = (entry: Priced<Stint>) => void;

/** Seconds past the daily limit do not count toward the weekly one, so none is counted twice. */
function countOvertime(day: Tally, week: Tally, overtime: Overtime | null): Adjust {
  return entry => {
    const { seconds } = entry.piece;
    const withinDay = addWithin(day, seconds, overtime?.dailySeconds ?? Infinity);
    entry.overtimeSeconds =
      seconds - addWithin(week, withinDay, overtime?.weeklySeconds ?? Infinity);
    if (overtime) entry.overtimeRate = multipliedBy(overtime.multiplier)(entry.rate);
  };
}

function roundEachTask(step: number): Adjust {
  const tasks = new Map<Id, { seconds: number; last: Priced<Stint> }>();
  return entry => {
    const earlier = tasks.get(entry.piece.taskId);
    const seconds = (earlier?.seconds ?? 0) + entry.piece.seconds;
    if (earlier) earlier.last.roundingSeconds = 0;
    entry.roundingSeconds = (step - (seconds % step)) % step;
    tasks.set(entry.piece.taskId, { seconds, last: entry });
  };
}

/** How one sitting's day is paid. Its pieces come together, since sittings never overlap. */
interface Terms {
  sittingId: Id;
  day: Day;
  rate: DecimalText;
  isInRange: boolean;
  adjustments: Adjust[];
}

/** The one calculation behind every money figure: the range's work up to `now`, in order of time. */
export function priceWork<Piece extends Stint>(
  work: Work<Piece>,
  now: Instant,
  { asIfStopped = false }: PricingOptions = {},
): Priced<Piece | Slice>[] {
  const clients = new Map(work.clients.map(client => [client.id, client]));
  const withOvertime = new Set(work.clients.filter(hasOvertime));
  const unroundedSitting: Id | undefined = asIfStopped ? undefined : work.running?.id;
  const tallies = (): ((from: Day) => Tally) => memoize(() => ({ seconds: 0 }));
  const talliesOf = memoize<Client, Record<'day' | 'week', (from: Day) => Tally>>(() => ({
    day: tallies(),
    week: tallies(),
  }));

  const termsOf = ({ clientId, sittingId, day, ownRate, beganOn }: Stint): Terms => {
    const client = clients.get(clientId);
    if (!client) throw new Error(`Work for unknown client ${clientId}`);
    const rule = inForce(client.payRules, day);
    const adjustments: Adjust[] = [];
    if (withOvertime.has(client)) {
      const tally = talliesOf(client);
      const week = weekOf(day, client.weekStartsOn).from;
      adjustments.push(countOvertime(tally.day(day), tally.week(week), rule?.overtime ?? null));
    }
    if (rule?.incrementMinutes && sittingId !== unroundedSitting)
      adjustments.push(roundEachTask(rule.incrementMinutes * 60));
    const rate = ownRate ?? rateOn(client, beganOn);
    return { sittingId, day, rate, isInRange: holds(work.range, day), adjustments };
  };

  const priced: Priced<Piece | Slice>[] = [];
  let terms: Terms | undefined;
  for (const piece of [...work.pieces, ...openSlices(work, now)]) {
    if (terms?.sittingId !== piece.sittingId || terms.day !== piece.day) terms = termsOf(piece);
    const { rate } = terms;
    const entry = { piece, rate, overtimeSeconds: 0, overtimeRate: rate, roundingSeconds: 0 };
    for (const adjust of terms.adjustments) adjust(entry);
    if (terms.isInRange) priced.push(entry);
  }
  return priced;
}

/** Sums whole seconds first and multiplies once per rate, since decimal math is the slow part. */
export function grossOf(priced: readonly Priced<Stint>[]): Money {
  const secondsByRate = new Map<DecimalText, number>();
  const add = (rate: DecimalText, seconds: number): void => {
    secondsByRate.set(rate, (secondsByRate.get(rate) ?? 0) + seconds);
  };
  for (const { piece, rate, overtimeSeconds, overtimeRate, roundingSeconds } of priced) {
    add(rate, piece.seconds - overtimeSeconds + roundingSeconds);
    if (overtimeSeconds > 0) add(overtimeRate, overtimeSeconds);
  }
  let gross = Money.zero;
  secondsByRate.forEach((seconds, rate) => {
    gross = gross.plus(Money.earned(rate, seconds));
  });
  return gross;
}

/** Time really worked, whatever is billed. */
export function secondsOf(priced: readonly Priced<Stint>[]): number {
  return priced.reduce((sum, { piece }) => sum + piece.seconds, 0);
}
