import { payStanding, payWarning } from '@wagelight/core/paychecks/warning';
import { hoursWarning } from '@wagelight/core/trial/words';
import { yearFigures } from '@wagelight/core/year/figures';
import { readWatch } from '../src/month/readMonth';
import { readThresholdAlerts } from '../src/month/readThresholdAlerts';
import { readYear } from '../src/year/readYear';
import { local } from './testRecord';
import { iso, pay, trialRecord, work } from './trialRecord';

const NOW = '2027-01-25 09:00';
const RUNNING = { client: 'Elm', segments: [{ task: 'Work', start: iso(NOW), end: null }] };

async function january(scenario) {
  const threshold = { preset: 'trial-work', alertAt80: true };
  const t = await trialRecord({ now: NOW, threshold, ...scenario });
  const watch = await t.read(readWatch, '2027-01');
  const { now } = t.phone;
  return { ...t, watch, standing: payStanding(watch, now), warning: payWarning(watch, now) };
}

/** $400 of work is paid as $1,000, and more is not paid yet. */
const withBonus = (unpaidHours, ...more) =>
  january({
    sittings: [
      ...work('Elm', '2027-01-04', 20),
      ...work('Elm', '2027-01-18', unpaidHours),
      ...more,
    ],
    paychecks: [pay('Elm', '1000', '2027-01-01', '2027-01-15')],
  });

test('a month that may count is never calm, though all three ways are under', async () => {
  const t = await withBonus(15);
  expect((await t.ledger()).used).toEqual(['2027-01']);
  expect(t.standing).toEqual({ state: 'over', gap: 3000, way: 'with your paychecks' });
  expect(t.warning).toEqual({
    title: 'Over $1,270 with your paychecks',
    message: expect.stringContaining('$1,300.00'),
  });
  const [month] = yearFigures(await t.read(readYear, 2027), t.phone.now).months;
  expect(month).toMatchObject({ gross: 70_000, side: 'earnings' });
});

test('exactly the amount with paychecks is not over', async () => {
  expect(await withBonus(13.5)).toMatchObject({
    standing: { state: 'near', gap: 0 },
    warning: null,
  });
});

test('paycheck totals that are under say how much work they leave out', async () => {
  expect((await withBonus(50)).warning.message).toBe(
    'The month comes to $1,400.00 by day worked. It is not over by pay date or by pay period, but $1,000.00 of its work has no paycheck yet.',
  );
});

test('the last alert comes 15 minutes before paychecks and the clock reach the amount', async () => {
  const t = await withBonus(10, RUNNING);
  const alerts = await t.read(readThresholdAlerts, { ...t.phone, withDetails: false, fired: [] });
  expect(alerts.find(({ id }) => id === 'threshold-warning-2027-01')).toMatchObject({
    at: local('2027-01-25 12:15'),
    body: expect.stringContaining('counts your paychecks'),
  });
});

test('a paycheck that matches the clock to the cent changes nothing, at any second', async () => {
  const { watch, phone } = await january({
    sittings: [...work('Elm', '2027-01-04', 55, 1), RUNNING],
    paychecks: [pay('Elm', '1100.01', '2027-01-01', '2027-01-15')],
  });
  for (let second = 0; second < 10; second++)
    expect(payStanding(watch, phone.now + second * 1000)).toBeNull();
});

test.each([
  [pay('Elm', '1270', '2026-12-01', '2026-12-31', '2027-01-05'), 1, undefined, undefined],
  [
    pay('Elm', '1270.01', '2026-12-01', '2026-12-31', '2027-01-05'),
    1,
    'by pay date',
    'by pay date',
  ],
  [
    pay('Elm', '1270.01', '2027-01-01', '2027-01-31', '2027-02-05'),
    1,
    'by pay period',
    'by pay period',
  ],
  [pay('Elm', '100', '2027-01-01', '2027-01-31'), 70, undefined, 'by day worked'],
  [pay('Elm', '1400', '2027-01-01', '2027-01-31'), 70, 'by pay period', undefined],
])('%j with %i hours is over %s, and warns %s', async (paycheck, hours, way, warned) => {
  const t = await january({ paychecks: [paycheck], sittings: work('Elm', '2027-01-04', hours) });
  expect(t.standing?.way).toBe(way);
  expect(t.warning?.title).toBe(warned && `Over $1,270 ${warned}`);
});

test.each([
  ['Harbor', 63, 'trial-work', undefined],
  ['Harbor', 80, 'trial-work', 'Near 80 self-employed hours'],
  ['Harbor', 81, 'trial-work', 'Over 80 self-employed hours'],
  ['Harbor', 81, 'sga', undefined],
  ['Elm', 81, 'trial-work', undefined],
])('for %s, %i hours against %s: %s', async (name, hours, preset, title) => {
  const t = await january({ threshold: { preset }, sittings: work(name, '2027-01-04', hours) });
  expect(hoursWarning(t.watch, t.phone.now)?.title).toBe(title);
});
