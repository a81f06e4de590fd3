import { runReport } from './runReport';

const sitting = (start, end) => ({ client: 'Elm Care', segments: [{ task: 'Desk', start, end }] });
const scenario = {
  zone: 'America/New_York',
  now: '2026-11-10T22:00:00Z',
  clients: [{ name: 'Elm Care', rates: [{ from: '2026-01-01', hourly: '100' }] }],
  sittings: [
    sitting('2026-10-05T10:00:00Z', '2026-10-05T21:00:00Z'),
    sitting('2026-11-02T15:00:00Z', '2026-11-02T20:00:00Z'),
  ],
  threshold: { label: 'Limit', monthlyAmount: '1,000', meaning: '' },
  deductions: [{ label: 'Tax', percent: 20 }],
  costs: [{ label: 'Rent', amount: '300' }],
  paychecks: [
    {
      client: 'Elm Care',
      payDate: '2026-11-06',
      gross: '700',
      net: '640',
      periodStart: '2026-10-18',
      periodEnd: '2026-10-31',
    },
  ],
};

test('prints each month’s figures and where it stands', () => {
  const { output, errors } = runReport(scenario, 'months', '2026-09', '2026-10', '2026-11');
  expect(errors).toBe('');
  expect(JSON.parse(output)).toEqual([
    {
      month: '2026-09',
      seconds: 0,
      gross: '0.00',
      takeHome: '0.00',
      remaining: '-300.00',
      paid: '0.00',
      byPeriod: '0.00',
      threshold: { state: 'under' },
    },
    {
      month: '2026-10',
      seconds: 39600,
      gross: '1100.00',
      takeHome: '880.00',
      remaining: '580.00',
      paid: '0.00',
      byPeriod: '700.00',
      threshold: { state: 'over', at: '2026-10-05T20:00:00Z' },
    },
    {
      month: '2026-11',
      seconds: 18000,
      gross: '500.00',
      takeHome: '400.00',
      remaining: '100.00',
      paid: '700.00',
      byPeriod: '0.00',
      threshold: { state: 'projected', on: '2026-11-20' },
    },
  ]);
});

test('names a month that it cannot read, and prints nothing', () => {
  expect(runReport(scenario, 'months', '2026-11', '2026-13')).toMatchObject({
    status: 1,
    output: '',
    errors: expect.stringContaining('"2026-13" is not a month'),
  });
});
