import { isQuestionDue } from '@wagelight/core/editing/stillWorking';
import { readStillWorkingAlerts } from '../src/editing/readStillWorkingAlerts';
import { setOnBreak } from '../src/work/clock';
import { at, editRecord } from './editRecord';

const alerts = async t =>
  (await t.read(readStillWorkingAlerts, t.phone)).map(alert => [alert.title, alert.at]);

test('it asks after twelve hours of work, not counting breaks, and not once stopped', async () => {
  const t = await editRecord({ now: '2027-01-12 14:00' });
  const running = await t.clocked(['07:00', '11:00'], ['13:00', null]);
  expect(await alerts(t)).toEqual([
    ['Still working?', at('21:00')],
    ['Still working?', at('2027-01-13 09:00')],
  ]);
  expect(isQuestionDue(await running.read(), 0, at('20:59:59'))).toBe(false);
  expect(isQuestionDue(await running.read(), 0, at('21:00'))).toBe(true);
  await t.fix({ kind: 'stop', chosen: null });
  expect(await alerts(t)).toEqual([]);
});

test.each([
  ['13:05', '17:00'],
  ['16:55', '21:00'],
])('a yes at %s holds until %s, in the app and its notification', async (answered, next) => {
  const t = await editRecord({ now: `2027-01-12 ${answered}` });
  const sitting = await (await t.clocked(['01:00', null])).read();
  expect(isQuestionDue(sitting, at(answered), at(next) - 1000)).toBe(false);
  expect(isQuestionDue(sitting, at(answered), at(next))).toBe(true);
  expect((await alerts(t))[0]).toEqual(['Still working?', at(next)]);
  expect(isQuestionDue(sitting, at('2030-01-01 00:00'), at(answered))).toBe(true);
});

test.each([
  ['17:00', '21:00'],
  ['20:30', '22:30'],
])(
  'a clock started at 09:00 and left on a break at %s is asked about at %s',
  async (paused, asked) => {
    const t = await editRecord({ now: `2027-01-12 ${paused}` });
    await t.clocked(['09:00', null]);
    await t.run(setOnBreak, true);
    expect((await alerts(t))[0]).toEqual(['Still on a break?', at(asked)]);
  },
);

test('finishing where a break began is no change by hand, and ends an open note there', async () => {
  const t = await editRecord({ now: '2027-01-12 17:00' });
  const running = await t.clocked(['09:00', null]);
  const note = { id: 'n', text: 'Open', start: at('16:00'), end: null, isPrivate: false };
  await running.edit('note', { note });
  await t.run(setOnBreak, true);
  t.setTime('2027-01-15 09:00');
  await t.fix({ kind: 'stop', chosen: { end: at('17:00') } });
  const end = at('17:00');
  expect(await running.read()).toMatchObject({ end, byHand: false, notes: [{ end }] });
});
