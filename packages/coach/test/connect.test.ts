import { failed } from '../src/client';

// The build that the phone runs. It has no Node adapter, so nothing here can open a socket.
jest.mock('axios', () => jest.requireActual('axios/dist/browser/axios.cjs'));

let sent;

/** Fails as React Native's does: status 0, a bare `error` or `timeout` event, then `loadend`. */
class PhoneRequest {
  status = 0;
  withCredentials = true;
  onloadend = null;
  abort = jest.fn();
  open(method, url) {
    this.url = url;
  }
  send() {
    sent.push(this);
  }
  fail(type) {
    this[`on${type}`]({ type });
    this.onloadend({ type: 'loadend' });
  }
}

globalThis.XMLHttpRequest = PhoneRequest;
globalThis.fetch = undefined;
const { connectCoach } = require('../src/connect');

const account = { provider: 'openai', key: 'not-a-real-key', model: 'any-model' };

async function ask(provider = 'openai') {
  const outcome = connectCoach({ ...account, provider }).ask([{ role: 'user', text: 'Hello' }]);
  await jest.advanceTimersByTimeAsync(0);
  return { outcome, request: sent[0] };
}

beforeEach(() => {
  sent = [];
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

test('connecting sends nothing', async () => {
  connectCoach(account);
  await jest.runAllTimersAsync();
  expect(sent).toEqual([]);
});

test.each([
  ['anthropic', 'https://api.anthropic.com/v1/messages'],
  ['openai', 'https://api.openai.com/v1/chat/completions'],
])('addresses %s over HTTPS, without cookies', async (provider, url) => {
  const { request } = await ask(provider);
  expect(request).toMatchObject({ url, timeout: 30_000, withCredentials: false });
});

test.each([
  ['error', 'offline'],
  ['timeout', 'timeout'],
])('reads the phone’s %s event as %s', async (event, failure) => {
  const { outcome, request } = await ask();
  request.fail(event);
  expect(await outcome).toEqual(failed(failure));
  expect(jest.getTimerCount()).toBe(0);
});

test('aborts at 30 seconds when the phone reports nothing', async () => {
  const { outcome, request } = await ask();
  await jest.advanceTimersByTimeAsync(29_999);
  expect(request.abort).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(request.abort).toHaveBeenCalled();
  expect(await outcome).toEqual(failed('timeout'));
});
