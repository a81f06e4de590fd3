import { speakSentence, todaySentence } from '../src/today/sentence';

const at = {
  now: Date.parse('2027-01-12T14:00-05:00'),
  zone: 'America/New_York',
  hourStyle: '24-hour',
};
const holding = { clientName: 'Client A', seconds: 190 * 60 };
const drafting = { taskName: 'Drafting', isOnBreak: false };
const upcoming = (phrase, local) => ({ phrase, at: Date.parse(`${local}-05:00`) });
const fastEnd = upcoming('the fast ending', '2027-01-12T18:00');

const parts = situation =>
  todaySentence({ holding: null, clock: null, fastEnd: null, reminder: null, ...situation }, at);

test.each([
  ['Nothing recorded yet — start a clock.', {}],
  [
    'You hold 3h 10m for Client A this week; you are in Drafting; next is the fast ending at 18:00.',
    { holding, clock: drafting, fastEnd },
  ],
  ['You hold 3h 10m for Client A this week; you are off the clock.', { holding }],
  [
    'You hold 3h 10m for Client A this week; you are on a break from Drafting.',
    { holding, clock: { ...drafting, isOnBreak: true } },
  ],
  [
    'You hold under a minute for Client A this week; you are in Drafting.',
    { holding: { ...holding, seconds: 0 }, clock: drafting },
  ],
  [
    'You hold no hours yet for Client A this week; you are off the clock.',
    { holding: { ...holding, seconds: 0 } },
  ],
  [
    'You are in a fast; next is the fast ending tomorrow at 06:30.',
    { fastEnd: upcoming('the fast ending', '2027-01-13T06:30') },
  ],
  [
    'You are in a fast; next is reporting wages at 15:00.',
    { fastEnd, reminder: upcoming('reporting wages', '2027-01-12T15:00') },
  ],
  [
    'You are off the clock; next is reporting wages on Feb 3 at 09:00.',
    {
      fastEnd: upcoming('the fast ending', '2027-01-12T14:00'),
      reminder: upcoming('reporting wages', '2027-02-03T09:00'),
    },
  ],
])('%s', (sentence, situation) => {
  expect(
    parts(situation)
      .map(part => part.stressed ?? part)
      .join(''),
  ).toBe(sentence);
});

test('is spoken without abbreviations', () => {
  expect(speakSentence(parts({ holding }))).toBe(
    'You hold 3 hours 10 minutes for Client A this week; you are off the clock.',
  );
});
