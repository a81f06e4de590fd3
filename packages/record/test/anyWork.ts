import { newId } from '@wagelight/core/id';
import { addDays, ALL_TIME } from '@wagelight/core/time/calendar';
import fc from 'fast-check';
import { CLOCK_CHANGES } from '../../core/test/clockChanges';
import { setPayTerms } from '../src/work/payRules';
import { setRate } from '../src/work/rates';
import { addTask } from '../src/work/tasks';
import { writeSitting } from '../src/work/writeSitting';
import { testRecord } from './testRecord';

const between = (min, max) => fc.noBias(fc.integer({ min, max }));
const upToHours = hours => between(1, hours * 3600);
const sometimes = value => fc.option(value, { freq: 2 });
const rate = between(0, 1_500_000).map(units => String(units / 10_000));

const overtime = fc.record({
  weeklySeconds: upToHours(15),
  dailySeconds: sometimes(upToHours(6)),
  multiplier: fc.constantFrom('1.5', '2', '1.25'),
});
const payRule = fc
  .oneof(
    fc.constant({}),
    fc.record({ overtime }),
    fc.record({ incrementMinutes: fc.constantFrom(6, 10, 15, 30) }),
  )
  .map(rule => ({ overtime: null, incrementMinutes: null, ...rule }));

const client = fc.record({
  weekStartsOn: between(1, 7),
  rates: fc.tuple(rate, rate),
  rateChange: between(-3, 3),
  rules: fc.tuple(payRule, payRule),
  ruleChange: between(-3, 8),
});
const sitting = fc.record({
  client: between(0, 1),
  away: fc.constantFrom(null, null, null, null, 'Pacific/Auckland', 'Pacific/Pago_Pago'),
  ownRate: fc.oneof(fc.constant(null), sometimes(rate)),
  rest: upToHours(14),
  segments: fc.array(
    fc.record({
      name: fc.constantFrom('A', 'B', 'C'),
      gap: sometimes(upToHours(1)),
      seconds: upToHours(4),
    }),
    { minLength: 1, maxLength: 4 },
  ),
});

/** About a week's work for two clients around a clock change, with travel, raises and new pay rules. */
export const anyWork = fc.record({
  change: fc.constantFrom(...CLOCK_CHANGES),
  clients: fc.tuple(client, client),
  sittings: fc.array(sitting, { minLength: 4, maxLength: 14 }),
  ending: fc.constantFrom('stopped', 'running', 'on a break'),
  range: fc.tuple(between(-4, 0), between(1, 6)),
});

/** Enters a value of `anyWork` into a new record. */
export async function enterWork(work) {
  const [zone, day] = work.change;
  const t = await testRecord({ zone, now: `${addDays(day, -3)} 12:00` });
  const dated = (change, [first, second]) => [
    { from: ALL_TIME.from, ...first },
    { from: addDays(day, change), ...second },
  ];

  const clients = [];
  for (const [index, given] of work.clients.entries()) {
    const id = await t.addClient(given.rates[0], `Client ${index}`);
    const rates = dated(
      given.rateChange,
      given.rates.map(hourly => ({ hourly })),
    );
    const terms = {
      id,
      kind: null,
      weekStartsOn: given.weekStartsOn,
      payRules: dated(given.ruleChange, given.rules),
    };
    await t.run(setRate, { clientId: id, ...rates[1] });
    await t.run(setPayTerms, terms);
    clients.push({ ...terms, rates });
  }

  const pass = seconds => (t.phone.now += seconds * 1000);
  const sittings = [];
  for (const [index, given] of work.sittings.entries()) {
    const clientId = clients[given.client].id;
    const ending = index === work.sittings.length - 1 ? work.ending : 'stopped';
    const segments = [];
    pass(given.rest);
    for (const { name, gap, seconds } of given.segments) {
      const taskId = await t.run(addTask, { clientId, name });
      segments.push({ id: newId(), taskId, start: pass(gap ?? 0), end: pass(seconds) });
    }
    if (ending === 'running') segments.at(-1).end = null;
    const span = { start: segments[0].start, end: ending === 'stopped' ? t.phone.now : null };
    sittings.push({
      id: newId(),
      clientId,
      zone: given.away ?? zone,
      ...span,
      ownRate: given.ownRate,
      byHand: false,
      segments,
      notes: [],
    });
    await t.run(writeSitting, sittings.at(-1));
  }

  const [from, until] = work.range.map(offset => addDays(day, offset));
  return { ...t, day, clients, sittings, range: { from, until } };
}
