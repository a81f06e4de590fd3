import { DateTime } from 'luxon';
import { planNewTime } from '../src/editing/newTime';
import { minutesEarlier, passOf, pick, pickedInstant } from '../src/editing/picked';
import { planNewBreak, planSitting, planStop } from '../src/editing/plans';
import { wallTimeOf } from '../src/time/zone';

const zone = 'America/New_York';
const local = text => DateTime.fromSQL(text, { zone }).toMillis();

function sitting(from, until = null) {
  const span = { start: local(from), end: until && local(until) };
  return { ...span, zone, segments: [{ id: 's', taskId: 't', ...span }], notes: [] };
}

const planDay = (from, now, pieces = [], running = null) =>
  planNewTime({ range: { from }, pieces, running }, { now, zone });

/** A form whose pickers are set with "17:00" or "2027-01-08". */
function formOf(planner, subject, nowText) {
  const now = local(nowText);
  const plan = planner(subject, now);
  const form = {
    plan,
    times: { start: wallTimeOf(plan.shown.start, zone), end: wallTimeOf(plan.shown.end, zone) },
    set(edge, text) {
      const [hour, minute] = text.split(':').map(Number);
      const change = text.includes(':') ? { hour, minute } : { day: text };
      form.times = pick(form.times, edge, { ...form.times[edge], ...change }, plan, now);
      return form;
    },
    get: edge => pickedInstant(form.times, edge, plan, '12-hour'),
  };
  return form;
}

test('22:00 to 06:30 ends the next morning, in whichever order it is entered', () => {
  const steps = [
    ['start', '2027-01-11'],
    ['start', '22:00'],
    ['end', '06:30'],
  ];
  for (const order of ['012', '021', '102', '120', '201', '210']) {
    const form = formOf(planDay, '2027-01-12', '2027-01-12 09:00');
    for (const index of order) form.set(...steps[index]);
    expect([form.get('start'), form.get('end')]).toEqual(
      ['2027-01-11 22:00', '2027-01-12 06:30'].map(local),
    );
  }
});

test.each([
  ['09:00', '22:00', '06:30', '2027-01-11', '2027-01-12'],
  ['09:00', '22:00', '23:30', '2027-01-11', '2027-01-11'],
  ['20:00', '18:00', '19:00', '2027-01-12', '2027-01-12'],
  ['16:50', '09:00', '17:00', '2027-01-12', '2027-01-12'],
])('on January 12 at %s, %s to %s is taken for %s to %s', (now, start, end, ...days) => {
  const form = formOf(planDay, '2027-01-12', `2027-01-12 ${now}`);
  const { times } = form.set('start', start).set('end', end);
  expect([times.start.day, times.end.day]).toEqual(days);
});

test('a date that the user has set stays put', () => {
  const form = formOf(planDay, '2027-01-04', '2027-01-12 09:00');
  expect(form.set('end', '2027-01-06').set('end', '10:00').get('end')).toBe(
    local('2027-01-06 10:00'),
  );
});

test.each([
  ['2027-01-08 13:00', '17:00', '2027-01-08 17:00'],
  ['2027-01-08 18:00', '22:00', '2027-01-08 22:00'],
  ['2027-01-08 14:00', '00:30', '2027-01-09 00:30'],
  ['2027-01-10 22:00', '23:30', '2027-01-10 23:30'],
  ['2027-01-11 08:00', '08:30', '2027-01-11 08:30'],
])('on Monday, a clock from %s stopped at %s needs no date', (start, time, end) => {
  const form = formOf(planStop, sitting(start), '2027-01-11 09:00');
  expect(form.set('end', time).get('end')).toBe(local(end));
});

test.each([
  ['2027-01-31 23:50', '2027-02-01 06:00', '00:10', '2027-02-01 00:10'],
  ['2027-02-01 00:10', '2027-02-01 06:00', '23:50', '2027-01-31 23:50'],
  ['2027-02-01 09:00', '2027-02-01 23:00', '21:00', '2027-02-01 21:00'],
  ['2027-02-01 21:00', '2027-02-01 23:00', '09:00', '2027-02-01 09:00'],
])('a sitting from %s to %s, begun at %s instead, keeps its end', (from, until, time, start) => {
  const form = formOf(planSitting, sitting(from, until), '2027-02-05 12:00').set('start', time);
  expect([form.get('start'), form.get('end')]).toEqual([local(start), local(until)]);
});

test('an earlier start, and a break in a night shift, find their side of midnight', () => {
  const earlier = formOf(planSitting, sitting('2027-01-12 00:10'), '2027-01-12 00:30');
  expect(earlier.set('start', '23:50').get('start')).toBe(local('2027-01-11 23:50'));

  const rest = formOf(
    planNewBreak,
    sitting('2027-01-11 22:00', '2027-01-12 06:30'),
    '2027-01-12 09:00',
  );
  rest.set('start', '23:45').set('end', '00:15');
  expect([rest.get('start'), rest.get('end')]).toEqual(
    ['2027-01-11 23:45', '2027-01-12 00:15'].map(local),
  );
});

test('a time that the clocks skipped is refused', () => {
  const form = formOf(planDay, '2027-03-14', '2027-03-15 09:00').set('start', '02:30');
  expect(() => form.get('start')).toThrow('The clocks skipped 2:30 AM on Mar 14, 2027');
});

test('a winter sitting edited in summer keeps winter time, and untouched seconds', () => {
  const form = formOf(
    planSitting,
    sitting('2027-03-01 15:00:20', '2027-03-01 16:00'),
    '2027-04-02 09:00',
  );
  form.set('end', '17:00');
  expect(form.get('start')).toBe(Date.parse('2027-03-01T20:00:20Z'));
  expect(form.get('end')).toBe(Date.parse('2027-03-01T22:00:00Z'));
});

test('a time that came twice says which it is, and can be the other', () => {
  const form = formOf(
    planSitting,
    sitting('2026-10-31 22:00', '2026-11-01 00:30'),
    '2026-11-02 09:00',
  );
  expect(passOf(form.times, 'end', form.plan, '12-hour')).toBeNull();
  expect(form.set('end', '01:30').get('end')).toBe(Date.parse('2026-11-01T05:30:00Z'));
  expect(passOf(form.times, 'end', form.plan, '12-hour')).toBe(0);
  form.times.end.pass = 1;
  expect(form.get('end')).toBe(Date.parse('2026-11-01T06:30:00Z'));
});

test('30 minutes earlier is 30 real minutes when the clocks have just gone back', () => {
  const form = formOf(planSitting, sitting('2026-11-01 01:10 -05:00'), '2026-11-01 03:00');
  form.times.start = minutesEarlier(form.plan, 'start', 30);
  expect(form.get('start')).toBe(Date.parse('2026-11-01T05:40:00Z'));
});
