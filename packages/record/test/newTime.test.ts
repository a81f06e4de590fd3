import { planNewTime } from '@wagelight/core/editing/newTime';
import { readNewTimeChoices } from '../src/editing/readNewTimeChoices';
import { setPayTerms } from '../src/work/payRules';
import { at, editRecord } from './editRecord';

const overtime = { weeklySeconds: 40 * 3600, dailySeconds: null, multiplier: '1.5' };
const YESTERDAY = [['2027-01-11 09:00', '2027-01-11 17:00']];
const NIGHT = [['2027-01-11 22:00', '00:21']];
const WITH_LUNCH = [
  ['09:00', '12:00'],
  ['14:00', '19:30'],
];

describe.each([
  ['without', []],
  ['with', [{ from: '2020-01-01', overtime, incrementMinutes: null }]],
])('at 20:00, %s overtime, Add time opens on times that can be saved', (_, payRules) => {
  test.each([
    ['on an empty day', [YESTERDAY], '09:00', '17:00'],
    ['after the last sitting', [YESTERDAY, [['09:00', '15:00:20']]], '15:00', '16:00'],
    ['not in a break', [YESTERDAY, WITH_LUNCH], '08:00', '09:00'],
    ['between a night shift and a running clock', [NIGHT, [['13:00', null]]], '00:21', '01:21'],
    ['in what little is free', [NIGHT, [['00:40', null]]], '00:21', '00:40'],
    [
      'before a clock that has run all day',
      [[['2027-01-11 22:00', null]]],
      '2027-01-11 21:00',
      '2027-01-11 22:00',
    ],
  ])('%s', async (_name, sittings, start, end) => {
    const t = await editRecord();
    await t.run(setPayTerms, { id: t.clientId, kind: 'employee', weekStartsOn: 1, payRules });
    for (const spans of sittings) await t.clocked(...spans);

    const { work } = await t.read(readNewTimeChoices, t.clientId, '2027-01-12');
    expect(planNewTime(work, t.phone).shown).toEqual({ start: at(start), end: at(end) });
    await t.add(start, end);
  });
});
