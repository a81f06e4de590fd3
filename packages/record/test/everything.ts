const at = time => `2027-01-${time.replace(' ', 'T')}:00Z`;
const segment = (task, start, end) => ({ task, start: at(start), end: end && at(end) });

/** A small scenario that uses every part of the record. */
export const EVERYTHING = {
  zone: 'America/New_York',
  now: at('19 20:00'),
  workerName: 'Test Worker',
  clients: [
    {
      name: 'Harbor Legal',
      kind: 'self-employed',
      incrementMinutes: 6,
      rates: [
        { from: '2026-01-01', hourly: '26' },
        { from: '2027-01-10', hourly: '27.5' },
      ],
    },
    {
      name: 'Elm Care',
      kind: 'employee',
      overtime: { weeklyHours: 40, multiplier: '1.5' },
      rates: [{ from: '2026-01-01', hourly: '20' }],
    },
  ],
  sittings: [
    {
      client: 'Harbor Legal',
      segments: [
        segment('Drafting', '04 15:00', '04 17:00'),
        segment('Calls', '04 17:30', '04 18:10'),
      ],
      notes: [{ text: 'First “draft”\nof 2 📝', start: at('04 15:10'), end: at('04 16:00') }],
    },
    {
      client: 'Elm Care',
      zone: 'America/Chicago',
      segments: [segment('Night', '12 03:00', '12 11:00')],
    },
    { client: 'Elm Care', segments: [segment('Day', '18 14:00', '18 20:00')] },
    {
      client: 'Harbor Legal',
      segments: [segment('Calls', '19 17:00', '19 18:00'), segment('Drafting', '19 18:00', null)],
    },
  ],
  paychecks: [
    {
      client: 'Elm Care',
      payDate: '2027-01-08',
      gross: '700.5',
      net: '640',
      periodStart: '2026-12-20',
      periodEnd: '2027-01-02',
    },
  ],
  reports: [
    { firstMonth: '2027-01', reportedOn: '2027-01-19', method: 'mail', recipient: 'Local office' },
  ],
  threshold: { monthlyAmount: '1210', alertAt80: true },
  deductions: [{ label: 'Payroll tax', percent: '7.65' }],
  costs: [{ label: 'Rent', amount: '300' }],
  rules: [
    {
      id: 'report-work',
      words: 'I report my pay.',
      remindSince: at('01 12:00'),
      done: [at('03 12:00')],
    },
    {
      id: 'estimated-tax',
      schedule: { repeat: 'dates', dates: ['04-15'], hour: 9, minute: 0 },
      remindSince: at('01 12:00'),
    },
  ],
  fasts: [
    { goalHours: 16, start: at('10 01:00'), end: at('10 15:00') },
    { goalHours: 18, start: at('19 04:00') },
  ],
  fastAlert: true,
  trial: {
    firstMonth: '2026-10',
    rulings: [{ month: '2026-11', counts: true, note: 'By letter' }],
  },
  journal: [{ text: 'Slept badly', mood: 2, at: at('10 12:00') }],
};
