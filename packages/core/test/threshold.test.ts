import fc from 'fast-check';
import { formatPlainCents } from '../src/money/format';
import { thresholdAlerts } from '../src/month/alerts';
import { progressOf } from '../src/month/figures';
import { outlookFor, timeLeft } from '../src/month/outlook';
import { monthRange } from '../src/time/calendar';
import { grossOf, priceWork } from '../src/work/pricing';
import { closedSlices } from '../src/work/slices';

const SECOND = 1000;
const MINUTE = 60 * SECOND;
const ZONES = ['America/New_York', 'Pacific/Honolulu', 'Asia/Kathmandu'];
/** A Wednesday. That week holds the end of October and a change of clocks. */
const FIRST_START = Date.parse('2026-10-28T12:00:00Z');
const END_OF_TIME = Date.parse('2026-12-03T00:00:00Z');

const rate = fc.constantFrom('0', '7.25', '20', '26.3333', '450');
const payRule = fc.constantFrom(
  {},
  { incrementMinutes: 6 },
  { incrementMinutes: 30 },
  { overtime: { weeklySeconds: 10 * 3600, dailySeconds: null, multiplier: '1.5' } },
  { overtime: { weeklySeconds: 20 * 3600, dailySeconds: 3 * 3600, multiplier: '2' } },
);
const clientOf = id =>
  fc
    .tuple(rate, rate, payRule, fc.constantFrom(1, 3, 7))
    .map(([first, raise, rule, weekStartsOn]) => ({
      id,
      weekStartsOn,
      rates: [
        { from: '2020-01-01', hourly: first },
        { from: '2026-11-01', hourly: raise },
      ],
      payRules: [{ from: '2020-01-01', overtime: null, incrementMinutes: null, ...rule }],
    }));
const seconds = most => fc.integer({ min: 1, max: most });
const plan = fc.record({
  clientId: fc.constantFrom('a', 'b'),
  zone: fc.constantFrom(...ZONES),
  ownRate: fc.oneof(fc.constant(null), fc.constant(null), rate),
  parts: fc.array(
    fc.tuple(fc.oneof(fc.constant(0), seconds(60_000)), seconds(30_000), fc.constantFrom('x', 'y')),
    { minLength: 1, maxLength: 3 },
  ),
});

/** Sittings one after another. The last is running, and `now` is where it would have ended. */
const records = fc
  .tuple(
    clientOf('a'),
    clientOf('b'),
    fc.array(plan, { minLength: 1, maxLength: 9 }),
    fc.constantFrom(...ZONES),
  )
  .map(([a, b, plans, zone]) => {
    let now = FIRST_START;
    const sittings = plans.map(({ parts, ...sitting }, index) => {
      const segments = parts.map(([gap, length, taskId]) => {
        const start = now + gap * SECOND;
        now = start + length * SECOND;
        return { taskId, start, end: now };
      });
      return {
        ...sitting,
        id: `s${index}`,
        start: segments[0].start,
        end: now,
        segments,
        notes: [],
      };
    });
    sittings.at(-1).end = sittings.at(-1).segments.at(-1).end = null;
    return { clients: [a, b], sittings, at: { now, zone } };
  });
const months = fc.constantFrom('2026-10', '2026-11');

/** The record as it stood at an instant. With `stop`, the sitting under way ends then. */
function workAt({ clients, sittings }, month, instant, stop = false) {
  const cut = span => (span.end !== null && span.end <= instant ? span.end : stop ? instant : null);
  const begun = sittings
    .filter(({ start }) => start < instant)
    .map(sitting => ({
      ...sitting,
      end: cut(sitting),
      segments: sitting.segments
        .filter(({ start }) => start < instant)
        .map(segment => ({ ...segment, end: cut(segment) })),
    }));
  const running = begun.find(({ end }) => end === null) ?? null;
  return { range: monthRange(month), clients, pieces: begun.flatMap(closedSlices), running };
}

const grossAt = (record, month, instant, stop) =>
  grossOf(priceWork(workAt(record, month, instant, stop), instant)).cents();

const watchOf = (record, month, amount, stop = false) => ({
  work: workAt(record, month, record.at.now, stop),
  paychecks: [],
  threshold: { label: 'Limit', amount: formatPlainCents(amount), alertAt80: true },
});

test('the crossing time is the first second at which the month’s gross met the amount', () => {
  fc.assert(
    fc.property(
      records,
      months,
      fc.integer({ min: 1, max: 1000 }),
      fc.boolean(),
      (record, month, share, stop) => {
        const gross = grossAt(record, month, record.at.now, stop);
        fc.pre(gross > 0);
        const amount = Math.ceil((gross * share) / 1000);
        const watch = watchOf(record, month, amount, stop);
        const { state, at } = progressOf(watch, record.at).standing;

        expect(state).toBe(amount === gross ? 'reached' : 'over');
        expect(grossAt(record, month, at - SECOND)).toBeLessThan(amount);
        // A sitting that went on into next month is rounded up at its last work in this one.
        const last = watch.work.pieces.find(({ end }) => end === at);
        const next = watch.work.pieces.find(({ start }) => start >= at);
        const wentOn = last && next?.sittingId === last.sittingId && !next.day.startsWith(month);
        expect(
          grossAt(record, month, at, wentOn || (stop && at === record.at.now)),
        ).toBeGreaterThanOrEqual(amount);
      },
    ),
    { numRuns: 150 },
  );
});

test('working the hours left never goes over, and one more minute or increment does', () => {
  fc.assert(
    fc.property(
      records,
      months,
      seconds(150_000),
      fc.nat(1),
      fc.boolean(),
      (record, month, room, pick, stop) => {
        const { at, clients, sittings } = record;
        const client = clients[pick];
        const amount = grossAt(record, month, at.now, true) + room;
        const left = timeLeft(outlookFor(watchOf(record, month, amount, stop), client, at), at.now);

        const last = sittings.at(-1);
        const runsOn = !stop && last.clientId === client.id;
        const close = span => ({ ...span, end: span.end ?? at.now });
        const open = { taskId: 'x', start: at.now, end: null };
        const afresh = [
          ...sittings.map(sitting => ({
            ...close(sitting),
            segments: sitting.segments.map(close),
          })),
          {
            ...open,
            id: 'new',
            clientId: client.id,
            zone: at.zone,
            ownRate: null,
            segments: [open],
          },
        ];
        const ifStopped = instant =>
          grossAt({ clients, sittings: runsOn ? sittings : afresh }, month, instant, true);

        if (left.seconds === null) {
          expect(ifStopped(END_OF_TIME)).toBeLessThanOrEqual(amount);
          return;
        }
        const step = runsOn ? 1 : (client.payRules[0].incrementMinutes ?? 1);
        const until = at.now + left.seconds * SECOND;
        expect(ifStopped(until)).toBeLessThanOrEqual(amount);
        expect(ifStopped(until + step * MINUTE)).toBeGreaterThan(amount);
        if (!runsOn) expect(left.reachesAt).toBeNull();
        else if (left.seconds < 11 * 3600) {
          expect(ifStopped(left.reachesAt)).toBeGreaterThanOrEqual(amount);
          expect(ifStopped(left.reachesAt - SECOND)).toBeLessThan(amount);
        }
      },
    ),
    { numRuns: 150 },
  );
});

test('alerts fall at 80% and 15 minutes before the amount, or just after work begins', () => {
  fc.assert(
    fc.property(records, months, seconds(150_000), (record, month, room) => {
      const ifStopped = instant => grossAt(record, month, instant, true);
      const began = record.sittings.at(-1).segments.at(-1).start;
      const amount = ifStopped(began) + room;
      const alerts = thresholdAlerts(watchOf(record, month, amount), {
        ...record.at,
        now: began,
        fired: [`threshold-80-${month}`],
      }).filter(({ at }) => at > began);

      for (const [name, mark, lead] of [
        ['80', (amount * 4) / 5, 0],
        ['warning', amount, 15 * MINUTE],
      ]) {
        const alert = alerts.find(({ id }) => id === `threshold-${name}-${month}`);
        expect(Boolean(alert)).toBe(ifStopped(began) < mark && ifStopped(END_OF_TIME) >= mark);
        if (!alert) continue;
        expect(ifStopped(alert.at + lead)).toBeGreaterThanOrEqual(mark);
        if (alert.at > began + 5 * SECOND)
          expect(ifStopped(alert.at + lead - SECOND)).toBeLessThan(mark);
      }
    }),
    { numRuns: 150 },
  );
});
