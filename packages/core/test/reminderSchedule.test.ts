import fc from 'fast-check';
import { DateTime } from 'luxon';
import { nextAction, planReminders } from '../src/measures/plan';
import { turnsAfter, turnsUpTo } from '../src/measures/schedule';
import { scheduleFormSchema, toScheduleForm } from '../src/measures/scheduleForm';
import { describeSchedule } from '../src/measures/scheduleWords';
import { fitSchedule } from '../src/notifications/schedule';

const moment = (time, zone = 'America/New_York') => ({
  now: DateTime.fromSQL(time, { zone }).toMillis(),
  zone,
});
const daily = (hour = 9, minute = 0) => ({ repeat: 'daily', hour, minute });
const weekly = weekday => ({ ...daily(), repeat: 'weekly', weekday });
const monthly = dayOfMonth => ({ ...daily(), repeat: 'monthly', dayOfMonth });
const yearly = (...dates) => ({ ...daily(), repeat: 'dates', dates });

const coming = (schedule, from, count) =>
  [...turnsAfter(schedule, from)]
    .slice(0, count)
    .map(({ at }) => DateTime.fromMillis(at, { zone: from.zone }).toFormat('yyyy-MM-dd HH:mm Z'));

describe('when a reminder comes', () => {
  test.each([
    [
      'the 31st',
      monthly(31),
      '2027-01-31 09:00',
      ['2027-02-28 09:00 -5', '2027-03-31 09:00 -4', '2027-04-30 09:00 -4'],
    ],
    [
      'February 29',
      yearly('02-28', '02-29'),
      '2027-01-01',
      ['2027-02-28 09:00 -5', '2028-02-28 09:00 -5', '2028-02-29 09:00 -5'],
    ],
    ['Sundays', weekly(7), '2027-03-01', ['2027-03-07 09:00 -5', '2027-03-14 09:00 -4']],
    [
      'a skipped time',
      daily(2, 30),
      '2027-03-13 12:00',
      ['2027-03-14 03:30 -4', '2027-03-15 02:30 -4'],
    ],
    [
      'a repeated time',
      daily(1, 30),
      '2027-11-06 12:00',
      ['2027-11-07 01:30 -4', '2027-11-08 01:30 -5'],
    ],
  ])('%s', (_, schedule, from, expected) => {
    expect(coming(schedule, moment(from), expected.length)).toEqual(expected);
  });

  test('it keeps its hour in a new zone', () => {
    expect(coming(monthly(3), moment('2027-02-01', 'Pacific/Honolulu'), 1)).toEqual([
      '2027-02-03 09:00 -10',
    ]);
  });

  test('looking back finds the same turns as looking ahead', () => {
    const schedules = fc.oneof(
      fc.nat(23).map(hour => daily(hour, 30)),
      fc.integer({ min: 1, max: 7 }).map(weekly),
      fc.integer({ min: 1, max: 31 }).map(monthly),
      fc.constant(yearly('02-29')),
    );
    const zones = fc.constantFrom('America/New_York', 'America/Havana', 'Australia/Lord_Howe');
    fc.assert(
      fc.property(schedules, zones, fc.nat(17_520), (schedule, zone, hours) => {
        const now = Date.UTC(2027, 0, 1, hours);
        const [first, second] = turnsAfter(schedule, { now, zone });
        const [latest, before, earlier] = turnsUpTo(schedule, { now: second.at, zone });
        expect([latest, before]).toEqual([second, first]);
        expect(earlier.at).toBeLessThanOrEqual(now);
      }),
    );
  });
});

describe('sharing the 64 places', () => {
  const at = moment('2027-01-12 08:00');
  const measure = (id, schedule, more = {}) => ({
    rule: { id, sentence: id, action: { phrase: id } },
    words: '',
    schedule,
    onSince: 0,
    level: 0,
    ...more,
  });

  test('a daily reminder leaves a year of a quarterly one, and room for alerts', () => {
    const alerts = [1, 2, 3, 4].map(id => ({ id: `alert-${id}`, at: at.now + id }));
    const reminders = planReminders(
      [measure('daily', daily()), measure('tax', yearly('01-08', '04-08', '06-08', '09-08'))],
      at,
    );
    const ids = fitSchedule([alerts, reminders], at.now).map(({ id }) => id);
    expect(new Set(ids).size).toBe(60);
    expect(ids.slice(-5)).toEqual([
      'reminder-daily-2027-03-04',
      'reminder-tax-2027-04-08',
      'reminder-tax-2027-06-08',
      'reminder-tax-2027-09-08',
      'reminder-tax-2028-01-08',
    ]);
  });

  test('thirty daily reminders do not push out a yearly one', () => {
    const dailies = Array.from({ length: 30 }, (_, index) => measure(`d${index}`, daily()));
    const planned = planReminders([...dailies, measure('once', yearly('12-01'))], at);
    expect(new Set(planned.map(({ link }) => link)).size).toBe(31);
  });

  test('a faded reminder is not sent but is still next, and one that is off is neither', () => {
    const measures = [
      measure('off', daily(), { onSince: null }),
      measure('faded', monthly(3), { level: 3 }),
    ];
    expect(planReminders(measures, at)).toEqual([]);
    expect(nextAction(measures, at)).toEqual({
      phrase: 'faded',
      at: moment('2027-02-03 09:00').now,
    });
  });
});

describe('the form', () => {
  test.each([
    [daily(18, 5), 'Every day at 6:05 PM'],
    [weekly(5), 'Every Friday at 9:00 AM'],
    [monthly(12), 'The 12th of each month at 9:00 AM'],
    [monthly(22), 'The 22nd of each month at 9:00 AM'],
    [monthly(31), 'The last day of each month at 9:00 AM'],
    [yearly('01-08', '02-29'), 'Every Jan 8, Feb 29 at 9:00 AM'],
  ])('gives back %j unchanged', (schedule, words) => {
    expect(scheduleFormSchema.parse(toScheduleForm(schedule, '2027-01-12'))).toEqual(schedule);
    expect(describeSchedule(schedule, '12-hour')).toBe(words);
  });

  const withDay = dayOfMonth =>
    scheduleFormSchema.safeParse({ ...toScheduleForm(monthly(1), '2027-01-12'), dayOfMonth });

  test.each(['3', ' 03 ', '3rd'])('reads %j as the 3rd', typed => {
    expect(withDay(typed).data).toEqual(monthly(3));
  });

  test.each(['', '0', '32', '3.5', '-3', '1, 15', 'last'])('refuses %j', typed => {
    expect(withDay(typed).error.issues[0]).toMatchObject({
      path: ['dayOfMonth'],
      message: 'Enter a day from 1 to 31.',
    });
  });
});
