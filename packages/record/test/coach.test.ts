import { failed } from '@wagelight/coach/client';
import { deliver } from '@wagelight/coach/deliver';
import { newId } from '@wagelight/core/id';
import { chatStore } from '../src/coach/chatStore';
import { addQuestion, clearChat, removeQuestion, setQueued } from '../src/coach/questions';
import { readChat, readQueue } from '../src/coach/readChat';
import {
  changeTicks,
  chooseModel,
  chooseProvider,
  giveConsent,
  readCoachSetup,
  withdrawConsent,
} from '../src/coach/setup';
import { startFast } from '../src/fasting/fasts';
import { addEntry, saveDraft } from '../src/fasting/journal';
import { testRecord } from './testRecord';

const KEY = 'test-key-0123456789';
const ANSWER = { kind: 'answer', text: 'Rest.', cutShort: false };

/** A coach with a key and consent, whose provider is a function of the test's. */
async function coach(ticks = {}) {
  const t = await testRecord({ now: '2027-01-12 09:00' });
  const ask = jest.fn(async () => ANSWER);
  const connect = jest.fn(() => ({ ask }));
  const readKey = jest.fn(async () => KEY);
  const agree = (more = {}) =>
    t.run(giveConsent, {
      provider: 'anthropic',
      includeJournal: false,
      includeChat: false,
      ...more,
    });
  const send = (questionId, fromQueue = false) =>
    deliver({ questionId, fromQueue }, { store: chatStore(t.record, t.run), readKey, connect });
  const store = async (text = 'Is tea fine?') => {
    const id = newId();
    await t.run(addQuestion, { id, text });
    return id;
  };
  await t.run(chooseProvider, 'anthropic');
  await agree(ticks);
  return {
    ...t,
    ask,
    connect,
    readKey,
    agree,
    send,
    store,
    say: async text => send(await store(text)),
    queue: (questionId, isQueued = true) => t.run(setQueued, { questionId, isQueued }),
    sent: () => ask.mock.lastCall[0].slice(1).map(({ text }) => text),
    chat: async () => (await t.read(readChat, 100)).reverse(),
  };
}

const texts = messages => messages.map(({ text }) => text);

const BARS = {
  'consent is withdrawn': t => t.run(withdrawConsent, null),
  'a tick is changed after consent is withdrawn': t =>
    t.run(withdrawConsent, null).then(() => t.run(changeTicks, { includeJournal: true })),
  'the provider changes': t => t.run(chooseProvider, 'openai'),
  'the provider changes and changes back': async t => {
    await t.run(chooseProvider, 'openai');
    await t.run(chooseProvider, 'anthropic');
  },
  'the coach is turned off': t => t.run(chooseProvider, null),
};

describe.each(
  Object.entries({ ...BARS, 'the key is gone': t => t.readKey.mockResolvedValue(null) }),
)('once %s', (_, bar) => {
  test.each([false, true])(
    'nothing is sent, and the question stays (queued: %s)',
    async isQueued => {
      const t = await coach();
      const id = await t.store();
      await t.queue(id, isQueued);
      await bar(t);
      expect(await t.send(id, isQueued)).toBeNull();
      expect(t.connect).not.toHaveBeenCalled();
      expect(texts(await t.chat())).toEqual(['Is tea fine?']);
    },
  );
});

test.each(
  Object.entries({
    ...BARS,
    'another provider is chosen and agreed to': async t => {
      await t.run(chooseProvider, 'openai');
      await t.agree({ provider: 'openai' });
    },
  }),
)('nothing is sent if %s while the key is being read', async (_, bar) => {
  const t = await coach();
  t.readKey.mockImplementation(() => bar(t).then(() => KEY));
  await t.say();
  expect(t.connect).not.toHaveBeenCalled();
});

test.each(
  Object.entries({
    ...BARS,
    'the chat is cleared': t => t.run(clearChat, null),
    'consent is withdrawn and given again': t => t.run(withdrawConsent, null).then(() => t.agree()),
    'every table is emptied': async t => {
      for (const table of Object.keys(await t.dump()))
        await t.driver.execute(`DELETE FROM "${table}"`, []);
    },
  }),
)('a reply is dropped if %s before it comes', async (_, change) => {
  const t = await coach();
  t.ask.mockImplementation(() => change(t).then(() => ANSWER));
  expect(await t.say()).toBeNull();
  expect(t.ask).toHaveBeenCalledTimes(1);
  expect(JSON.stringify(await t.dump())).not.toContain(ANSWER.text);
});

test('consent is only for the provider that was shown, and a new key keeps it', async () => {
  const t = await coach({ includeJournal: true });
  await t.run(chooseModel, 'larger-model');
  await t.run(chooseProvider, 'anthropic');
  await t.say();
  expect(t.connect).toHaveBeenCalledWith({
    provider: 'anthropic',
    key: KEY,
    model: 'larger-model',
  });

  await t.run(chooseProvider, 'openai');
  await expect(t.agree()).rejects.toThrow('provider has changed');
  expect(await t.read(readCoachSetup)).toEqual({
    provider: 'openai',
    model: 'gpt-6-luna',
    hasConsent: false,
    includeJournal: false,
    includeChat: false,
  });
});

test('only what is ticked goes, and unticking the journal starts a new chat', async () => {
  const t = await coach();
  await t.run(startFast, 16);
  for (const text of ['One', 'Two', 'Three', 'Four']) await t.run(addEntry, { text, mood: null });
  await t.run(saveDraft, { text: 'Unfinished', mood: null });
  t.setTime('2027-01-12 14:30');
  const plain = question => `I have been fasting for 5 hours.\n\nMy question: ${question}`;

  await t.say('A?');
  await t.say('B?');
  expect(t.sent()).toEqual([plain('B?')]);

  await t.agree({ includeJournal: true, includeChat: true });
  await t.store('Never sent');
  await t.say('C?');
  expect(t.sent()).toEqual([
    ...['A?', 'Rest.', 'B?', 'Rest.'],
    'I have been fasting for 5 hours.\n\nFrom my journal, newest first:\n\n1. Four\n\n2. Three\n\n3. Two\n\nMy question: C?',
  ]);

  await t.run(changeTicks, { includeJournal: false });
  await t.say('D?');
  expect(t.sent()).toEqual([plain('D?')]);
  expect((await t.chat()).map(({ endsChat }) => +endsChat).join('')).toBe('000000100');
});

test('sending touches no table of work or money, and stores no key', async () => {
  const t = await coach({ includeJournal: true, includeChat: true });
  await t.addSitting(await t.addClient('26'), ['2027-01-11 09:00', '2027-01-11 12:00']);
  const others = Object.keys(await t.dump()).filter(
    name => !/^(coach|fasts$|journalEntries$)/.test(name),
  );
  const execute = jest.spyOn(t.driver, 'execute');
  await t.say();
  const statements = execute.mock.calls.map(([statement]) => statement).join('\n');
  expect(statements).toContain('journalEntries');
  expect(others).toContain('sittings');
  expect(others.filter(name => statements.includes(name))).toEqual([]);
  expect(t.sent()).toEqual(['I am not fasting right now.\n\nMy question: Is tea fine?']);
  expect(JSON.stringify(await t.dump())).not.toContain(KEY);
});

test('a failed question is kept with its cause, and a retry puts it last with its answer', async () => {
  const t = await coach();
  t.ask.mockResolvedValueOnce({ ...failed('rate-limited'), retryAfterSeconds: 20 });
  const id = await t.store('First?');
  await t.send(id);
  await t.say('Second?');
  expect((await t.chat())[0].unanswered).toEqual({
    isQueued: false,
    failed: { failure: 'rate-limited', retryAfterSeconds: 20 },
  });

  await t.send(id);
  await t.send(id);
  await t.run(removeQuestion, id);
  expect(t.ask).toHaveBeenCalledTimes(3);
  expect(texts(await t.chat())).toEqual(['Second?', 'Rest.', 'First?', 'Rest.']);
});

test('offline, a question is queued only on request, stays so while offline, and goes once', async () => {
  const t = await coach();
  t.ask.mockResolvedValue(failed('offline'));
  const id = await t.store();
  await t.send(id);
  expect(await t.read(readQueue)).toEqual([]);
  expect(await t.send(id, true)).toBeNull();

  await t.queue(id);
  await t.send(id, true);
  expect(await t.read(readQueue)).toEqual([id]);

  t.ask.mockClear().mockResolvedValue(failed('timeout'));
  await Promise.all([t.send(id, true), t.send(id, true)]);
  expect(t.ask).toHaveBeenCalledTimes(1);
  expect(await t.read(readQueue)).toEqual([]);
});

test('a queued question carries what is ticked when it goes', async () => {
  const t = await coach({ includeJournal: true });
  await t.run(addEntry, { text: 'Private', mood: null });
  const id = await t.store();
  await t.queue(id);
  await t.agree();
  await t.send(id, true);
  expect(t.sent()).toEqual(['I am not fasting right now.\n\nMy question: Is tea fine?']);
});

test('a slow answer goes under its own question', async () => {
  const t = await coach();
  t.ask.mockImplementationOnce(() => t.say('Quick?').then(() => ({ ...ANSWER, text: 'At last.' })));
  await t.say('Slow?');
  expect(texts(await t.chat())).toEqual(['Slow?', 'At last.', 'Quick?', 'Rest.']);
});

test.each([
  [' \n', 'Type a question'],
  ['x'.repeat(2001), 'at most 2,000 characters'],
])('refuses a question that cannot be sent (%#)', async (text, message) => {
  await expect((await coach()).store(text)).rejects.toThrow(message);
});
