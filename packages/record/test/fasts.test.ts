import { correctedFast, correctionForm, correctionOf } from '@wagelight/core/fasting/correction';
import { finishTime, needsCaution, typedGoalField } from '@wagelight/core/fasting/fast';
import { summarizeFast } from '@wagelight/core/fasting/words';
import { Refusal } from '@wagelight/core/refusal';
import { HOUR } from '@wagelight/core/time/instant';
import fc from 'fast-check';
import { correctFast, deleteFast, endFast, setGoalAlert, startFast } from '../src/fasting/fasts';
import { addEntry } from '../src/fasting/journal';
import { readFastAlerts } from '../src/fasting/readFastAlerts';
import { readFasts, readLatestFast } from '../src/fasting/readFasts';
import { readJournal } from '../src/fasting/readJournal';
import { local, testRecord } from './testRecord';

const wall = text => ({
  day: text.slice(0, 10),
  hour: +text.slice(11, 13),
  minute: +text.slice(14),
});

async function fasting(now, goalHours = 16) {
  const t = await testRecord({ now });
  const fast = await t.run(startFast, goalHours);
  const summary = async () => summarizeFast(await t.read(readLatestFast), t.phone);
  /** Changes fields of the form, as the user would. */
  const correct = async (changes, id = fast.id) => {
    const saved = (await t.read(readFasts, 100)).find(each => each.id === id);
    const values = correctionForm.parse({ ...correctionOf(saved, t.phone.now), ...changes });
    return t.run(correctFast, correctedFast(saved, values, t.phone));
  };
  return { ...t, fast, summary, correct };
}

test('a fast completes at its goal with nothing written, and stops there', async () => {
  const t = await fasting('2027-01-12 20:00');
  t.setTime('2027-01-13 11:59:59');
  expect(await t.summary()).toMatchObject({
    state: 'active',
    length: '15 hours 59 minutes of 16 hours',
  });
  for (const time of ['2027-01-13 12:00', '2027-01-20 09:00']) {
    t.setTime(time);
    await t.run(endFast, t.fast.id);
    expect(await t.summary()).toMatchObject({ state: 'completed', seconds: 16 * 3600, share: 1 });
  }
});

test('End before the goal ends it early, for good, and can be undone', async () => {
  const t = await fasting('2027-01-12 20:00');
  t.setTime('2027-01-13 00:00');
  await t.run(endFast, t.fast.id);
  await t.run(correctFast, t.fast);
  expect((await t.summary()).state).toBe('active');
  await t.run(endFast, t.fast.id);
  t.setTime('2028-01-14 00:00');
  expect(await t.summary()).toMatchObject({
    state: 'ended_early',
    share: 0.25,
    started: 'Jan 12, 2027, 8:00 PM',
  });
});

test('a late tap: the start moves back', async () => {
  const t = await fasting('2027-01-12 21:30');
  t.setTime('2027-01-12 22:00');
  await t.correct({ start: wall('2027-01-12 19:00') });
  expect(await t.summary()).toMatchObject({
    state: 'active',
    seconds: 3 * 3600,
    finish: 'Jan 13, 11:00 AM',
  });
});

test('a forgotten fast: it ended before its goal', async () => {
  const t = await fasting('2027-01-12 20:00');
  t.setTime('2027-01-13 14:00');
  await t.correct({ end: wall('2027-01-13 10:00') });
  expect(await t.summary()).toMatchObject({ state: 'ended_early', seconds: 14 * 3600 });
});

test('an end entered as the minute of the goal completes the fast, whatever its seconds', async () => {
  const t = await fasting('2027-01-12 20:00:40');
  t.setTime('2027-01-13 09:00');
  await t.run(endFast, t.fast.id);
  t.setTime('2027-01-13 14:00');
  await t.correct({ end: wall('2027-01-13 12:00') });
  expect(await t.summary()).toMatchObject({ state: 'completed', seconds: 16 * 3600 });
});

test('hours are real hours across a clock change and a journey', async () => {
  const t = await fasting('2027-03-13 20:00');
  t.setTime('2027-03-14 06:00', 'America/Los_Angeles');
  expect(await t.summary()).toMatchObject({
    seconds: 12 * 3600,
    finish: 'Mar 14, 1:00 PM New York time',
  });
  await expect(t.correct({ start: wall('2027-03-14 02:30') })).rejects.toThrow('clocks skipped');
});

test('a clock set back gives nothing negative, and takes the real times', async () => {
  const t = await fasting('2027-01-12 10:00');
  t.setTime('2027-01-12 09:30');
  expect(await t.summary()).toMatchObject({ state: 'active', seconds: 0, share: 0 });
  await expect(t.run(endFast, t.fast.id)).rejects.toThrow('The end is before the start.');
  await t.correct({ start: wall('2027-01-12 09:00'), isGoing: false });
  expect(await t.summary()).toMatchObject({ state: 'ended_early', seconds: 1800 });
});

test('times to come, a second fast and a clash are refused; touching is not', async () => {
  const t = await fasting('2027-01-12 20:00');
  await expect(t.run(startFast, 12)).rejects.toThrow('already under way');
  t.setTime('2027-01-13 20:00');
  const { id } = await t.run(startFast, 12);
  const before = await t.dump();
  await expect(t.correct({ start: wall('2027-01-13 20:01') }, id)).rejects.toMatchObject({
    field: 'start',
    message: 'That time has not come yet.',
  });
  await expect(t.correct({ start: wall('2027-01-13 11:59') }, id)).rejects.toThrow(
    'your fast from Jan 12, 8:00 PM to Jan 13, 12:00 PM',
  );
  await expect(t.correct({ isGoing: true })).rejects.toThrow('clashes');
  expect(await t.dump()).toEqual(before);
  await t.correct({ start: wall('2027-01-13 12:00') }, id);
  expect((await t.summary()).seconds).toBe(8 * 3600);
});

test('the alert follows the goal, and only while it is on and the fast is going', async () => {
  const t = await fasting('2027-01-12 20:00');
  const times = async () => (await t.read(readFastAlerts, t.phone)).map(({ at }) => at);
  expect(await times()).toEqual([]);
  await t.run(setGoalAlert, true);
  expect(await times()).toEqual([local('2027-01-13 12:00')]);
  await t.correct({ goalHours: '12' });
  expect(await times()).toEqual([local('2027-01-13 08:00')]);
  await t.run(endFast, t.fast.id);
  expect(await times()).toEqual([]);
});

test.each(['16', ' 16 ', '16h', '16 Hours', '016', '16.0', '１６'])(
  'reads the goal “%s”',
  typed => {
    expect(typedGoalField.parse(typed)).toBe(16);
  },
);

test.each(['', '0', '169', '16.5', '-4', '16:8', 'long'])('refuses the goal “%s”', typed => {
  expect(typedGoalField.safeParse(typed).error.issues[0].message).toContain(
    'whole hours from 1 to 168',
  );
});

test.each([
  [24, undefined, false],
  [25, undefined, true],
  [25, 16, true],
  [48, 36, true],
  [36, 36, false],
  [30, 36, false],
])('a goal of %s after one of %s needs the caution: %s', (goal, previous, isNeeded) => {
  expect(needsCaution(goal, previous)).toBe(isNeeded);
});

test('whatever is done, fasts never overlap and each entry is in the fast that holds it', async () => {
  const step = fc.record({
    action: fc.constantFrom(
      'start',
      'start',
      'end',
      'correct',
      'correct',
      'delete',
      'write',
      'write',
    ),
    hours: fc.integer({ min: -2, max: 6 }),
    goalHours: fc.integer({ min: 1, max: 8 }),
    shift: fc.integer({ min: -8, max: 3 }),
    length: fc.option(fc.integer({ min: -1, max: 8 })),
    pick: fc.nat(3),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 40 }), async steps => {
      const t = await testRecord();
      for (const { action, hours, goalHours, shift, length, pick } of steps) {
        t.phone.now += hours * HOUR;
        const fast = (await t.read(readFasts, 100))[action === 'end' ? 0 : pick];
        const start = fast?.start + shift * HOUR;
        const end = length === null ? null : start + length * HOUR;
        const [command, input] = {
          start: [startFast, goalHours],
          write: [addEntry, { text: 'Note', mood: null }],
          end: [endFast, fast?.id],
          delete: [deleteFast, fast?.id],
          correct: [correctFast, fast && { ...fast, goalHours, start, end }],
        }[action];
        if (input)
          await t.run(command, input).catch(error => expect(error).toBeInstanceOf(Refusal));
      }

      const fasts = await t.read(readFasts, 100);
      fasts
        .slice(1)
        .forEach((earlier, index) => expect(earlier.end).toBeLessThanOrEqual(fasts[index].start));
      for (const { createdAt, fastStart } of await t.read(readJournal, 100)) {
        const holder = fasts.find(fast => fast.start <= createdAt && createdAt < finishTime(fast));
        expect(fastStart).toBe(holder?.start ?? null);
      }
    }),
    { numRuns: 60 },
  );
});
