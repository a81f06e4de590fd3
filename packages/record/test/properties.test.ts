import { addDays, dayRange, daysOf, weekOf } from '@wagelight/core/time/calendar';
import { grossOf, priceWork, secondsOf } from '@wagelight/core/work/pricing';
import { workedSeconds } from '@wagelight/core/work/sitting';
import fc from 'fast-check';
import { CLOCK_CHANGES } from '../../core/test/clockChanges';
import { setOnBreak, startClock, stopClock, switchTask } from '../src/work/clock';
import { readRunningSitting } from '../src/work/readSitting';
import { readWork, readWorkTotals } from '../src/work/readWork';
import { anyWork, enterWork } from './anyWork';
import { modelPay } from './payModel';
import { testRecord } from './testRecord';

const sum = (items, valueOf) => items.reduce((total, item) => total + valueOf(item), 0);

const totalsOf = priced => ({
  seconds: secondsOf(priced),
  overtimeSeconds: sum(priced, entry => entry.overtimeSeconds),
  billedSeconds: secondsOf(priced) + sum(priced, entry => entry.roundingSeconds),
  cents: grossOf(priced).cents(),
});

const forAnyWork = check => () =>
  fc.assert(
    fc.asyncProperty(anyWork, async work => {
      const t = await enterWork(work);
      const price = async (query, range, options) =>
        priceWork(await t.read(query, range), t.phone.now, options);
      await check({ ...t, price });
      await t.record.close();
    }),
    // Shrinking a week of work, at a second a step, would take many minutes.
    { numRuns: 25, endOnFailure: true },
  );

test(
  'pricing equals a model that pays one second at a time',
  forAnyWork(async t => {
    for (const asIfStopped of [false, true]) {
      const priced = await t.price(readWork, t.range, { asIfStopped });
      for (const client of t.clients) {
        const expected = modelPay(client, t.sittings, t.range, t.phone.now, { asIfStopped });
        expect(totalsOf(priced.filter(({ piece }) => piece.clientId === client.id))).toEqual(
          expected,
        );
      }
    }
  }),
);

test(
  'work summed in SQL prices as the work itself does, on every day',
  forAnyWork(async t => {
    const byDay = priced =>
      daysOf(t.range).map(day => totalsOf(priced.filter(({ piece }) => piece.day === day)));
    for (const asIfStopped of [false, true]) {
      expect(byDay(await t.price(readWorkTotals, t.range, { asIfStopped }))).toEqual(
        byDay(await t.price(readWork, t.range, { asIfStopped })),
      );
    }
  }),
);

test(
  'days read one by one sum to their week',
  forAnyWork(async t => {
    const week = weekOf(t.day, t.clients[0].weekStartsOn);
    const days = await Promise.all(daysOf(week).map(day => t.price(readWorkTotals, dayRange(day))));
    expect(totalsOf(days.flat())).toEqual(totalsOf(await t.price(readWorkTotals, week)));
  }),
);

test(
  'printed rows add up, down and across, to a total that is rounded once',
  forAnyWork(async t => {
    const numbersOf = ({ figures: { cents, ...hours } }) => [
      cents,
      ...Object.values(hours).flatMap(Object.values),
    ];
    const expectAddsUp = row => {
      const { worked, regular, overtime } = row.figures;
      for (const unit of Object.keys(worked))
        expect(regular[unit] + overtime[unit]).toBe(worked[unit]);
      expect(Math.min(...numbersOf(row))).toBeGreaterThanOrEqual(0);
      const parts = row.days ?? row.sittings ?? row.tasks;
      if (!parts) return;
      expect(
        numbersOf(row).map((_, column) => sum(parts, part => numbersOf(part)[column])),
      ).toEqual(numbersOf(row));
      parts.forEach(expectAddsUp);
    };

    const priced = await t.price(readWorkTotals, t.range);
    for (const { id } of t.clients) {
      const sheet = await t.timesheet(id, t.range);
      const exact = totalsOf(priced.filter(({ piece }) => piece.clientId === id));
      const hours = seconds => ({
        seconds,
        minutes: Math.round(seconds / 60),
        hundredths: Math.round(seconds / 36),
      });
      expectAddsUp(sheet);
      expect(sheet.figures).toMatchObject({
        worked: hours(exact.seconds),
        billed: hours(exact.billedSeconds),
        overtime: { seconds: exact.overtimeSeconds },
        cents: exact.cents,
      });
    }
  }),
);

test('switches and breaks conserve time, task by task', () => {
  const tap = fc.tuple(
    fc.oneof(fc.constant(0), fc.noBias(fc.nat(8 * 3600))),
    fc.constantFrom('A', 'B', 'C', 'break'),
  );
  return fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...CLOCK_CHANGES),
      fc.array(tap, { maxLength: 30, size: 'max' }),
      async ([zone, day], taps) => {
        const t = await testRecord({ zone, now: `${addDays(day, -1)} 18:00` });
        const clientId = await t.addClient();
        await t.run(startClock, { clientId, taskName: 'A' });

        const spent = { A: 0, B: 0, C: 0, break: 0 };
        let current = 'A';
        for (const [seconds, next] of taps) {
          t.phone.now += seconds * 1000;
          spent[current] += seconds;
          await (next === 'break' ? t.run(setOnBreak, true) : t.run(switchTask, next));
          current = next;
          expect(workedSeconds(await t.read(readRunningSitting), t.phone.now)).toBe(
            spent.A + spent.B + spent.C,
          );
        }
        await t.run(stopClock, null);

        const { days } = await t.timesheet(clientId, dayRange(addDays(day, -1), addDays(day, 12)));
        const rows = days.flatMap(each => each.sittings).flatMap(sitting => sitting.tasks);
        for (const name of 'ABC')
          expect(sum(rows, row => (row.name === name ? row.figures.worked.seconds : 0))).toBe(
            spent[name],
          );
      },
    ),
    { numRuns: 40 },
  );
});
