import { missedDay, reminderWording } from '@wagelight/core/measures/measure';
import { markDone, undoCompletion } from '../src/measures/completions';
import { forgetRuleDone, noticeRuleDone } from '../src/measures/noticeRuleDone';
import { readMeasures } from '../src/measures/readMeasures';
import { readRuleDetails } from '../src/measures/readRuleDetails';
import {
  cancelSkip,
  setSchedule,
  skipReminder,
  startOver,
  switchReminder,
} from '../src/measures/reminders';
import { acceptNewSentence, chooseKeyword, writeOwnWords } from '../src/measures/rules';
import { readSchedule } from '../src/schedule/readSchedule';
import { local, testRecord } from './testRecord';

const ruleId = 'report-wages';
const WORDS = 'Send my wages in, before the 6th comes.';

/** On January 12, with the wage reminder on for the 3rd of each month at 9:00. */
async function learner({ isOn = true } = {}) {
  const t = await testRecord();
  await t.run(writeOwnWords, { ruleId, words: WORDS });
  await t.run(switchReminder, { ruleId, isOn });
  const measure = async (id = ruleId) => (await t.read(readRuleDetails, id)).measure;
  const runAt = (time, command, input) => {
    if (time) t.setTime(time);
    return t.run(command, input);
  };
  const pending = () => t.read(readSchedule, { ...t.phone, withDetails: false, fired: [] });
  return {
    ...t,
    measure,
    runAt,
    level: async id => (await measure(id)).level,
    tap: time => runAt(time, markDone, ruleId),
    see: (day, time) => runAt(time, noticeRuleDone, { ruleId, day }),
    pending,
    nextAt: async () => (await pending())[0].at,
    async missedAt(time) {
      t.setTime(time);
      return missedDay(await measure(), t.phone);
    },
  };
}

describe('fading', () => {
  test('each unprompted completion shortens what is sent, down to nothing', async () => {
    const t = await learner();
    const bodies = [];
    for (let taps = 0; taps < 5; taps++) {
      bodies.push((await t.pending())[0]?.body);
      await t.tap();
    }
    expect(bodies).toEqual([WORDS, 'Send my wages in', 'wages', undefined, undefined]);
  });

  test('a completion after a reminder leaves the level, from the very second it is due', async () => {
    const t = await learner();
    expect(await t.tap('2027-02-03 09:00')).toMatchObject({ verdict: 'prompted', level: 0 });
    expect(await t.tap('2027-03-03 08:59')).toMatchObject({ verdict: 'unprompted', level: 1 });
    expect(await t.tap('2027-03-03 09:30')).toMatchObject({ verdict: 'prompted', level: 1 });
  });

  test('a reminder is sent after an early completion, and prompts the next one', async () => {
    const t = await learner();
    await t.tap('2027-02-01 10:00');
    expect(await t.nextAt()).toBe(local('2027-02-03 09:00'));
    expect(await t.tap('2027-03-02 10:00')).toMatchObject({ verdict: 'prompted', level: 1 });
  });

  test('undo takes the level back, and judges what followed again', async () => {
    const t = await learner();
    const prompted = await t.tap('2027-02-04 10:00');
    expect((await t.tap('2027-02-10 10:00')).level).toBe(1);
    await t.run(undoCompletion, prompted.id);
    await t.run(undoCompletion, prompted.id);
    expect(await t.level()).toBe(0);
  });

  test('starting over forgets the level, even within one second', async () => {
    const t = await learner();
    await t.tap();
    await t.tap();
    await t.run(startOver, ruleId);
    expect((await t.pending())[0].body).toBe(WORDS);
    expect((await t.tap()).level).toBe(1);
  });

  test.each([
    [2, 2],
    [3, 0],
  ])('switching on after %i completions leaves level %i', async (taps, level) => {
    const t = await learner({ isOn: false });
    for (let done = 0; done < taps; done++) await t.tap();
    expect(await t.pending()).toEqual([]);
    await t.run(switchReminder, { ruleId, isOn: true });
    expect(await t.level()).toBe(level);
  });
});

describe('skipping a reminder', () => {
  const [FEBRUARY, MARCH] = ['2027-02-03 09:00', '2027-03-03 09:00'].map(time => local(time));

  test('lets the reminder fade for someone who is always early', async () => {
    const t = await learner();
    await t.tap('2027-02-01 10:00');
    await t.run(skipReminder, ruleId);
    await t.run(skipReminder, ruleId);
    expect(await t.nextAt()).toBe(MARCH);
    expect(await t.missedAt('2027-02-04 10:00')).toBeNull();
    expect(await t.tap('2027-03-02 10:00')).toMatchObject({ verdict: 'unprompted', level: 2 });
    await t.run(skipReminder, ruleId);
    expect(await t.tap('2027-04-03 09:00')).toMatchObject({ verdict: 'prompted', level: 2 });
  });

  test.each([
    ['2027-01-26 10:00', FEBRUARY],
    ['2027-01-27 10:00', MARCH],
  ])('needs the action done in the week before (%s)', async (done, next) => {
    const t = await learner();
    await t.tap(done);
    await t.runAt('2027-02-01 10:00', skipReminder, ruleId);
    expect(await t.nextAt()).toBe(next);
  });

  test.each(
    Object.entries({
      'its own undo': t => t.run(cancelSkip, ruleId),
      'undoing the completion': (t, done) => t.run(undoCompletion, done.id),
      'off and on': async t => {
        await t.run(switchReminder, { ruleId, isOn: false });
        await t.run(switchReminder, { ruleId, isOn: true });
      },
    }),
  )('is taken back by %s', async (_, takeBack) => {
    const t = await learner();
    const done = await t.tap('2027-02-01 10:00');
    await t.runAt('2027-02-02 10:00', skipReminder, ruleId);
    await takeBack(t, done);
    expect(await t.nextAt()).toBe(FEBRUARY);
    expect((await t.tap('2027-02-03 10:00')).verdict).toBe('prompted');
  });

  test('does not follow from a clock that was set back', async () => {
    const t = await learner();
    t.setTime('2026-12-20 10:00');
    expect(await t.nextAt()).toBe(local('2027-01-03 09:00'));
  });
});

describe('changed settings', () => {
  const on = dayOfMonth => ({
    ruleId,
    schedule: { repeat: 'monthly', dayOfMonth, hour: 9, minute: 0 },
  });

  test('a reminder that came is not forgotten by a new schedule, or by off and on', async () => {
    const t = await learner();
    await t.runAt('2027-02-04 10:00', setSchedule, on(20));
    await t.run(switchReminder, { ruleId, isOn: false });
    await t.run(switchReminder, { ruleId, isOn: true });
    expect((await t.tap()).verdict).toBe('prompted');
    expect(await t.nextAt()).toBe(local('2027-02-20 09:00'));
  });

  test('a date that passed while off, or before its schedule was chosen, prompted nothing', async () => {
    const t = await learner();
    await t.runAt('2027-02-01 10:00', switchReminder, { ruleId, isOn: false });
    await t.runAt('2027-02-05 10:00', switchReminder, { ruleId, isOn: true });
    await t.runAt('2027-02-10 10:00', setSchedule, on(8));
    expect(await t.missedAt('2027-02-11 10:00')).toBeNull();
    expect((await t.tap()).verdict).toBe('unprompted');
  });

  test('the last choice holds when the clock has been set back', async () => {
    const t = await learner();
    await t.runAt('2027-01-05 10:00', setSchedule, on(8));
    expect(await t.nextAt()).toBe(local('2027-01-08 09:00'));
  });
});

describe('sightings', () => {
  test('a tap and a sighting on one day count once, in either order', async () => {
    const t = await learner();
    const tapped = await t.tap();
    await t.see('2027-01-12');
    await t.see('2027-01-12', '2027-01-13 08:00');
    expect(await t.level()).toBe(1);
    await t.see('2027-01-13');
    expect(await t.tap()).toMatchObject({ verdict: 'duplicate', level: 2 });
    await t.run(undoCompletion, tapped.id);
    expect(await t.level()).toBe(2);
  });

  test.each([
    ['2027-02-02', 1],
    ['2027-02-03', 0],
    ['2027-02-04', 0],
  ])('one logged later for %s is judged as of that day', async (day, level) => {
    const t = await learner();
    await t.see(day, '2027-02-10 10:00');
    expect(await t.level()).toBe(level);
  });

  test('catching up on old reports does not silence a reminder just switched on', async () => {
    const t = await learner();
    for (const day of ['2026-11-02', '2026-12-02', '2027-01-02']) await t.see(day);
    expect(await t.measure()).toMatchObject({ level: 0, lastDoneOn: '2027-01-02' });
  });

  test('one that is taken back leaves the taps of its day', async () => {
    const t = await learner();
    await t.see('2027-01-12');
    await t.tap();
    await t.run(forgetRuleDone, { ruleId, day: '2027-01-12' });
    expect([await t.level(), await t.level('report-work')]).toEqual([1, 0]);
  });

  test('a wage report also counts for the SSDI reporting rule, and no other', async () => {
    const t = await learner();
    await t.see('2027-01-12');
    const raised = (await t.read(readMeasures)).filter(({ level }) => level > 0);
    expect(raised.map(({ rule }) => rule.id)).toEqual(['report-work', 'report-wages']);
  });
});

test('a date is missed unless the action was done shortly before it, or since', async () => {
  const t = await learner();
  await t.tap('2027-02-01 10:00');
  expect(await t.missedAt('2027-03-03 08:59')).toBeNull();
  expect(await t.missedAt('2027-03-03 09:00')).toBe('2027-03-03');
  await t.tap('2027-03-20 10:00');
  expect(await t.missedAt('2027-03-21 10:00')).toBeNull();
  expect(await t.missedAt('2027-04-04 10:00')).toBe('2027-04-03');
});

describe('wording', () => {
  test('blank words fall back to the sentence, and a keyword lasts while the words hold it', async () => {
    const t = await learner();
    await t.run(writeOwnWords, { ruleId, words: ' \n' });
    expect((await t.pending())[0].body).toBe((await t.measure()).rule.sentence);
    await t.tap();
    await t.tap();
    await t.run(writeOwnWords, { ruleId, words: 'Call Maria with the numbers' });
    await t.run(chooseKeyword, { ruleId, keyword: 'Maria' });
    expect(reminderWording(await t.measure())).toBe('Maria');
    await t.run(writeOwnWords, { ruleId, words: 'Mail the numbers' });
    expect(reminderWording(await t.measure())).toBe('numbers');
  });

  test('an update marks a changed sentence, and keeps words, progress and retired rules', async () => {
    const t = await learner();
    await t.tap();
    for (const statement of [
      "UPDATE rules SET knownSentence = 'Report by the 5th.'",
      "INSERT INTO rules VALUES ('retired', 'Gone.', 'Mine', NULL, NULL)",
      "INSERT INTO reminders VALUES ('r', 'retired', 0, NULL, 1, 'daily', NULL, NULL, 9, 0)",
    ])
      await t.driver.execute(statement, []);
    await t.run(writeOwnWords, { ruleId, words: WORDS });
    const kept = { words: WORDS, level: 1 };
    expect(await t.measure()).toMatchObject({ ...kept, formerSentence: 'Report by the 5th.' });
    await t.run(acceptNewSentence, ruleId);
    expect(await t.measure()).toMatchObject({ ...kept, formerSentence: null });
    expect((await t.pending()).filter(({ id }) => id.includes('retired'))).toEqual([]);
    expect((await t.dump()).rules).toHaveLength(2);
  });
});

test.each([
  [writeOwnWords, { ruleId, words: 'x'.repeat(1001) }, 'at most 1,000 characters'],
  [writeOwnWords, { ruleId: 'constructor', words: 'x' }, 'does not have that rule'],
  [noticeRuleDone, { ruleId, day: '2027-01-13' }, 'today or an earlier date'],
  [
    setSchedule,
    { ruleId, schedule: { repeat: 'dates', dates: ['02-30'], hour: 9, minute: 0 } },
    'Choose a date',
  ],
])('bad input is refused and changes nothing (%#)', async (command, input, message) => {
  const t = await learner();
  const before = await t.dump();
  await expect(t.run(command, input)).rejects.toThrow(message);
  expect(await t.dump()).toEqual(before);
});
