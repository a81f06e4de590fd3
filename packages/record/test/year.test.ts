import { monthFigures } from '@wagelight/core/month/figures';
import { yearFigures } from '@wagelight/core/year/figures';
import { longRecord } from '../../../dev/samples/longRecord';
import { readMonth } from '../src/month/readMonth';
import { readYear } from '../src/year/readYear';
import { iso, pay, trialRecord, work } from './trialRecord';

const yearOf = async (t, year) => yearFigures(await t.read(readYear, year), t.phone.now);

test('each month is held against its own amount', async () => {
  const t = await trialRecord({
    thresholdChanges: [
      { from: '2026-02', monthlyAmount: '1240' },
      { from: '2026-03', preset: 'trial-work' },
      { from: '2026-04', preset: 'sga' },
    ],
    sittings: ['01', '02', '03', '04'].flatMap(month => work('Elm', `2026-${month}-10`, 62)),
    paychecks: [pay('Elm', '1690.01', '2026-05-01', '2026-05-31', '2026-06-05')],
  });
  const { months, ...totals } = await yearOf(t, 2026);
  expect(months).toHaveLength(12);
  expect(months.slice(0, 6).map(({ amount, side }) => [amount, side])).toEqual([
    [null, null],
    [124_000, 'reached'],
    [121_000, 'over'],
    [169_000, 'under'],
    [169_000, 'byPeriod'],
    [169_000, 'paid'],
  ]);
  expect(totals).toEqual({ gross: 496_000, seconds: 248 * 3600, scale: 169_000 });
});

test('a clock running over the new year is split between the years', async () => {
  const t = await trialRecord({
    now: '2027-01-01 03:00',
    sittings: [
      { client: 'Elm', segments: [{ task: 'Night', start: iso('2026-12-31 22:00'), end: null }] },
    ],
  });
  expect((await yearOf(t, 2026)).gross).toBe(4000);
  expect((await yearOf(t, 2027)).gross).toBe(6000);
});

test('every bar is the Month tab’s figure, with overtime, increments and raises', async () => {
  const { clients, sittings } = longRecord(1.1, { seed: 8 });
  const t = await trialRecord({ clients, sittings });
  for (const { month, gross, seconds } of (await yearOf(t, 2026)).months) {
    const onTab = monthFigures(await t.read(readMonth, month), t.phone);
    expect(gross).toBeGreaterThan(0);
    expect([gross, seconds / 60]).toEqual([onTab.gross, Math.round(onTab.seconds / 60)]);
  }
});
