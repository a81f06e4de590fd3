import { coachMessages } from '../src/messages';

const asked = { question: 'Is tea fine?', fastHours: 14.9 };
const turn = (text, index) => ({ role: index % 2 ? 'assistant' : 'user', text });

test('sends only the instructions, the hours and the question', () => {
  expect(coachMessages(asked)).toEqual([
    { role: 'system', text: expect.any(String) },
    { role: 'user', text: 'I have been fasting for 14 hours.\n\nMy question: Is tea fine?' },
  ]);
});

test.each(['Never diagnose', 'Never urge a longer fast', 'stop fasting and get medical help'])(
  'the instructions say “%s”',
  rule => {
    expect(coachMessages(asked)[0].text).toContain(rule);
  },
);

test.each([
  [null, 'I am not fasting right now.'],
  [0, 'I have been fasting for less than an hour.'],
  [1, 'I have been fasting for 1 hour.'],
])('words %s hours', (fastHours, text) => {
  expect(coachMessages({ ...asked, fastHours })[1].text.split('\n')[0]).toBe(text);
});

test('adds the text and mood of the newest three entries, and nothing else of them', () => {
  const journal = [
    { id: 'b', text: 'Hungry', mood: 2, createdAt: 2000 },
    { id: 'd', text: 'Calm', mood: 4, createdAt: 4000 },
    { id: 'a', text: 'Oldest', mood: 1, createdAt: 1000 },
    { id: 'c', text: 'Walked', mood: null, createdAt: 3000 },
  ];
  expect(coachMessages({ ...asked, journal })[1].text.split('\n\n')).toEqual([
    'I have been fasting for 14 hours.',
    'From my journal, newest first:',
    '1. (Mood 4 of 5) Calm',
    '2. Walked',
    '3. (Mood 2 of 5) Hungry',
    'My question: Is tea fine?',
  ]);
});

test('adds the words of the last six turns, and nothing else of them', () => {
  const turns = [...'abcdefgh'].map(turn);
  const chat = turns.map(({ role, text }) => ({ id: text, role, text, createdAt: 1000 }));
  expect(coachMessages({ ...asked, chat }).slice(1, -1)).toEqual(turns.slice(2));
});

test('never opens with an answer', () => {
  const chat = [...'abcdefg'].map(turn);
  expect(coachMessages({ ...asked, chat }).slice(1, -1)).toEqual(chat.slice(2));
  expect(coachMessages({ ...asked, chat: [chat[1]] })).toEqual(coachMessages(asked));
});
