import type { Id } from '../id';
import { Exact, Money, type DecimalText } from '../money/money';
import { memoize } from '../collections';
import { addDays, holds, inForce, weekOf, type DayRange } from '../time/calendar';
import type { Instant } from '../time/instant';
import { startOfDay } from '../time/zone';
import { rateOn, type Client, type Overtime } from './client';
import { lastSegment, type Sitting } from './sitting';
import { cutIntoDays, type Slice, type Stint } from './slices';

/** What the record holds for a range of days. It can be priced at any `now` without SQL. */
export interface Work<Piece extends Stint = Slice> {
  range: DayRange;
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

/** Overtime depends on the rest of the week, so it takes more days to price than are asked for. */
export function pricingRange(range: DayRange, clients: readonly Client[]): DayRange {
  const hasOvertime = clients.some(client => client.payRules.some(rule => rule.overtime));
  // After a flight east over the date line, earlier work can carry a later date.
  return hasOvertime ? { from: addDays(range.from, -6), until: addDays(range.until, 2) } : range;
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

/** Adds to a running count, and returns what it was before. */
function advance(counts: Map<string, number>, key: string, seconds: number): number {
  const before = counts.get(key) ?? 0;
  counts.set(key, before + seconds);
  return before;
}

/** Seconds past the daily limit do not count toward the weekly one, so none is counted twice. */
function countOvertime(
  counts: Map<string, number>,
  client: Client,
  piece: Stint,
  overtime: Overtime | null,
): number {
  const earlierToday = advance(counts, `${client.id} day ${piece.day}`, piece.seconds);
  const withinDay = Math.min(
    piece.seconds,
    Math.max(0, (overtime?.dailySeconds ?? Infinity) - earlierToday),
  );
  const earlierThisWeek = advance(
    counts,
    `${client.id} week ${weekOf(piece.day, client.weekStartsOn).from}`,
    withinDay,
  );
  const withinWeek = Math.min(
    withinDay,
    Math.max(0, (overtime?.weeklySeconds ?? Infinity) - earlierThisWeek),
  );
  return piece.seconds - withinWeek;
}

const multipliedBy = memoize((multiplier: DecimalText) =>
  memoize((rate: DecimalText) => new Exact(rate).times(multiplier).toFixed()),
);

/** The one calculation behind every money figure: the range's work up to `now`, in order of time. */
export function priceWork<Piece extends Stint>(
  work: Work<Piece>,
  now: Instant,
  { asIfStopped = false }: PricingOptions = {},
): Priced<Piece | Slice>[] {
  const clients = new Map(work.clients.map(client => [client.id, client]));
  const unroundedSitting: Id | undefined = asIfStopped ? undefined : work.running?.id;
  const overtimeCounts = new Map<string, number>();
  const billedTasks = new Map<string, { seconds: number; last: Priced<Stint> }>();
  const priced: Priced<Piece | Slice>[] = [];

  for (const piece of [...work.pieces, ...openSlices(work, now)]) {
    const client = clients.get(piece.clientId);
    if (!client) throw new Error(`Work for unknown client ${piece.clientId}`);
    const rate = piece.ownRate ?? rateOn(client, piece.beganOn);
    const entry = { piece, rate, overtimeSeconds: 0, overtimeRate: rate, roundingSeconds: 0 };
    if (holds(work.range, piece.day)) priced.push(entry);
    if (client.payRules.length === 0) continue;

    const { overtime = null, incrementMinutes = null } = inForce(client.payRules, piece.day) ?? {};
    entry.overtimeSeconds = countOvertime(overtimeCounts, client, piece, overtime);
    if (overtime) entry.overtimeRate = multipliedBy(overtime.multiplier)(rate);

    if (incrementMinutes !== null && piece.sittingId !== unroundedSitting) {
      const key = `${piece.sittingId} ${piece.day} ${piece.taskId}`;
      const earlier = billedTasks.get(key);
      const seconds = (earlier?.seconds ?? 0) + piece.seconds;
      const step = incrementMinutes * 60;
      if (earlier) earlier.last.roundingSeconds = 0;
      entry.roundingSeconds = Math.ceil(seconds / step) * step - seconds;
      billedTasks.set(key, { seconds, last: entry });
    }
  }
  return priced;
}

/** Sums whole seconds first and multiplies once per rate, since decimal math is the slow part. */
export function grossOf(priced: readonly Priced<Stint>[]): Money {
  const secondsByRate = new Map<DecimalText, number>();
  for (const { piece, rate, overtimeSeconds, overtimeRate, roundingSeconds } of priced) {
    advance(secondsByRate, rate, piece.seconds - overtimeSeconds + roundingSeconds);
    if (overtimeSeconds > 0) advance(secondsByRate, overtimeRate, overtimeSeconds);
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
