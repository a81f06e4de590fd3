import { sumBy } from '@wagelight/core/collections';
import { addDays } from '@wagelight/core/time/calendar';
import { ledgerOf } from '@wagelight/core/trial/ledger';
import { explainMonth } from '@wagelight/core/trial/words';
import fc from 'fast-check';
import { setPresetAmount } from '../src/month/writeThreshold';
import { setPayTerms } from '../src/work/payRules';
import { readClients } from '../src/work/readClients';
import { local } from './testRecord';
import { client, iso, pay, trialRecord, work } from './trialRecord';

const march = async scenario => (await trialRecord(scenario)).estimate('2026-03');

describe('the amount', () => {
  test.each([
    ['1209.99', []],
    ['1210', []],
    ['1210.01', ['earnings']],
  ])('a paycheck of $%s in 2026', async (gross, reasons) => {
    const paychecks = [pay('Elm', gross, '2026-03-01', '2026-03-31')];
    expect(await march({ paychecks })).toMatchObject({ reasons, doubts: [] });
  });

  test.each([
    [0, 121_000, []],
    [1, 121_001, ['earnings']],
  ])('60½ hours and %i seconds at $20', async (seconds, earnings, reasons) => {
    const sittings = work('Elm', '2026-03-10', 60.5, seconds);
    expect(await march({ sittings })).toMatchObject({ earnings, reasons });
  });

  test('changes at the new year, whatever threshold is set', async () => {
    const t = await trialRecord({
      threshold: { preset: 'sga' },
      sittings: [...work('Elm', '2026-12-25', 62), ...work('Elm', '2027-01-01', 62)],
    });
    expect(explainMonth(await t.estimate('2026-12'))).toBe('Earned $1,240.00, more than $1,210.');
    expect(explainMonth(await t.estimate('2027-01'))).toBe(
      'Earned $1,240.00, not more than $1,270.',
    );
    expect((await t.ledger()).used).toEqual(['2026-12']);
  });

  test('of another year is named, and clears no earlier month until the real one is given', async () => {
    const t = await trialRecord({
      now: '2028-03-01 12:00',
      sittings: [...work('Elm', '2018-05-01', 43), ...work('Elm', '2028-01-03', 64)],
    });
    expect(await t.entry('2018-05')).toMatchObject({
      verdict: 'check',
      estimate: { doubts: ['no-amount'] },
    });
    expect(explainMonth(await t.estimate('2028-01'))).toContain('more than 2027’s $1,270');

    await t.run(setPresetAmount, { preset: 'trial-work', year: 2018, amount: '850' });
    await t.run(setPresetAmount, { preset: 'trial-work', year: 2028, amount: '1300' });
    const { entries } = await t.ledger();
    expect(entries.map(({ verdict }) => verdict)).toEqual(['may-count', 'clear']);
  });
});

describe('80 hours', () => {
  test('exactly is not more, and a second more never reads as exactly', async () => {
    expect((await march({ sittings: work('Harbor', '2026-03-10', 80) })).reasons).toEqual([]);
    expect(explainMonth(await march({ sittings: work('Harbor', '2026-03-10', 80, 1) }))).toBe(
      'Worked 80 hours 1 minute for yourself, more than 80 hours.',
    );
  });

  test('are hours worked, not hours billed', async () => {
    expect(
      await march({
        clients: [client('Harbor', '10', 'self-employed', { incrementMinutes: 30 })],
        sittings: [...work('Harbor', '2026-03-10', 79.75), ...work('Harbor', '2026-03-25', 0.25)],
      }),
    ).toMatchObject({ earnings: 80_500, reasons: [] });
  });

  test.each([
    ['self-employed', ['hours']],
    ['employee', []],
  ])('take in an unmarked client until it is marked %s', async (kind, reasons) => {
    const t = await trialRecord({
      sittings: [...work('Harbor', '2026-03-10', 50), ...work('Oak', '2026-03-20', 31)],
    });
    expect((await t.estimate('2026-03')).reasons).toEqual(['unmarked-hours']);
    await t.run(setPayTerms, { ...(await t.read(readClients)).at(-1), kind });
    expect((await t.estimate('2026-03')).reasons).toEqual(reasons);
  });
});

describe('earnings', () => {
  const sittings = work('Elm', '2026-03-10', 70);

  test('take a paycheck in place of its own client’s days, and the clock for the rest', async () => {
    const t = await trialRecord({
      sittings: [...work('Elm', '2026-03-24', 80), ...work('Harbor', '2026-04-02', 10)],
      paychecks: [pay('Elm', '1386', '2026-03-25', '2026-04-07', '2026-05-01')],
    });
    const { entries, used, toCheck } = await t.ledger();
    expect(entries.map(({ estimate }) => estimate)).toMatchObject([
      { month: '2026-03', byPeriod: 69_300, fromClock: 20_000, doubts: ['days-worked'] },
      { month: '2026-04', byPeriod: 69_300, fromClock: 10_000, doubts: [] },
      { month: '2026-05', earnings: 0, paid: 138_600, doubts: ['pay-date'] },
    ]);
    expect({ used, toCheck }).toEqual({ used: [], toCheck: 2 });
  });

  test.each([
    ['0', 70, 0, ['days-worked']],
    ['100', 70, 10_000, ['days-worked']],
    ['800', 70, 80_000, ['days-worked']],
    ['800', 25, 80_000, []],
  ])(
    'take $%s in place of %i hours, and the clock only warns',
    async (gross, hours, earnings, doubts) => {
      expect(
        await march({
          sittings: work('Elm', '2026-03-10', hours),
          paychecks: [pay('Elm', gross, '2026-03-01', '2026-03-31')],
        }),
      ).toMatchObject({ earnings, fromClock: 0, reasons: [], doubts });
    },
  );

  test('cover a period’s first and last day, and no others', async () => {
    const paychecks = [pay('Elm', '1', '2026-03-11', '2026-03-15')];
    expect(await march({ sittings, paychecks })).toMatchObject({ earnings: 40_100 });
  });

  test('take a paycheck and its correction together', async () => {
    const paychecks = ['690', '680'].map(gross => pay('Elm', gross, '2026-03-08', '2026-03-21'));
    expect(await march({ sittings, paychecks })).toMatchObject({ earnings: 137_000 });
  });

  test('reach into months that pay was logged ahead for', async () => {
    const t = await trialRecord({
      paychecks: [pay('Elm', '3050', '2027-06-01', '2027-07-31', '2027-06-01')],
    });
    expect((await t.ledger()).used).toEqual(['2027-06', '2027-07']);
  });

  test('follow a clock that has run since last month, with no further read', async () => {
    const t = await trialRecord({
      now: '2027-06-01 01:00',
      clients: [client('Elm', '635', 'employee')],
      sittings: [
        { client: 'Elm', segments: [{ task: 'Night', start: iso('2027-05-31 21:00'), end: null }] },
      ],
    });
    const source = await t.source();
    expect(ledgerOf(source, local('2027-06-01 02:00:00')).used).toEqual(['2027-05']);
    expect(ledgerOf(source, local('2027-06-01 02:00:01')).used).toEqual(['2027-05', '2027-06']);
  });

  test('hold each paycheck’s every cent once, however periods overlap', () => {
    const anyPay = fc.record({ cents: fc.nat(15_000), start: fc.nat(900), days: fc.nat(365) });
    return fc.assert(
      fc.asyncProperty(fc.array(anyPay, { maxLength: 8 }), async pays => {
        const paychecks = pays.map(({ cents, start, days }) => {
          const first = addDays('2025-01-01', start);
          return pay('Elm', (cents / 100).toFixed(2), first, addDays(first, days));
        });
        const { entries } = await (await trialRecord({ paychecks })).ledger();
        expect(sumBy(entries, ({ estimate }) => estimate.earnings)).toBe(
          sumBy(pays, ({ cents }) => cents),
        );
      }),
      { numRuns: 25 },
    );
  });
});
