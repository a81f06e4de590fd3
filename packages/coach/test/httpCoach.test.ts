import { inspect } from 'node:util';
import { COACH_PROVIDERS } from '@wagelight/core/fasting/provider';
import { failed } from '../src/client';
import { json, KEY, providerServer } from './providerServer';

const server = providerServer();
const proxy = providerServer();

const silence = () => {};
const hangUp = response => response.destroy();
const page = status => response => response.writeHead(status).end('<html>Sorry</html>');
const trickle = response => {
  response.writeHead(200);
  const drip = setInterval(() => response.write(' '), 20);
  response.on('close', () => clearInterval(drip));
};
const echoKey = json(401, { error: { message: `Incorrect API key: ${KEY}` } });

afterEach(() => jest.restoreAllMocks());

describe.each(COACH_PROVIDERS)('%s', provider => {
  test.each([
    ['silence', silence],
    ['a reply that never ends', trickle],
  ])('times out on %s', async (_, played) => {
    server.play(played);
    expect(await server.ask(provider, { timeout: 500 })).toEqual(failed('timeout'));
  });

  test.each([
    ['a dropped connection', hangUp, 'offline'],
    ['a gateway’s error page', page(502), 'provider-trouble'],
    ['a page in place of an answer', page(200), 'provider-trouble'],
    ['JSON of another shape', json(200, { choices: [] }), 'provider-trouble'],
    ['a 408', page(408), 'timeout'],
  ])('reads %s', async (_, played, failure) => {
    server.play(played);
    expect(await server.ask(provider)).toEqual(failed(failure));
  });

  test.each([
    [{ 'retry-after': '12' }, 12],
    [{ 'retry-after-ms': '1500', 'retry-after': '12' }, 2],
    [{ date: 'Thu, 07 Jan 2027 12:00:00 GMT', 'retry-after': 'Thu, 07 Jan 2027 12:01:30 GMT' }, 90],
    [{ 'retry-after': 'soon' }, undefined],
    [{ 'retry-after': '0' }, undefined],
  ])('reads the wait from %j', async (headers, retryAfterSeconds) => {
    server.play(json(429, {}, headers));
    expect(await server.ask(provider)).toEqual({ ...failed('rate-limited'), retryAfterSeconds });
  });

  test.each([
    ['is refused', json(403, {})],
    ['is dropped', hangUp],
    ['has no small model', json(200, { data: [] })],
  ])('still reports an unknown model when the list of models %s', async (_, played) => {
    server.play(json(404, {}), played);
    expect(await server.ask(provider)).toEqual(failed('unknown-model'));
  });

  test('sends a key pasted with spaces and a line end as the clean key', async () => {
    await server.ask(provider, { key: `  ${KEY} \r\n` });
    expect(server.requests[0].headers.authorization).toBe(`Bearer ${KEY}`);
  });

  test.each([
    [{ key: '' }, 'key-rejected'],
    [{ key: `${KEY}…` }, 'key-rejected'],
    [{ key: provider === 'openai' ? 'sk-ant-x' : 'sk-proj-x' }, 'key-rejected'],
    [{ model: ' ' }, 'unknown-model'],
  ])('sends nothing with %j', async (account, failure) => {
    expect(await server.ask(provider, account)).toEqual(failed(failure));
    expect(server.requests).toEqual([]);
  });

  test.each([
    ['an error that quotes it', echoKey],
    ['a dropped connection', hangUp],
  ])('keeps the key out of the outcome and the log after %s', async (_, played) => {
    const logs = ['log', 'info', 'debug', 'warn', 'error'].map(name => jest.spyOn(console, name));
    server.play(played);
    expect(inspect(await server.ask(provider), { depth: null, showHidden: true })).not.toContain(
      KEY,
    );
    expect(logs.flatMap(log => log.mock.calls)).toEqual([]);
  });

  test('ignores a proxy named in the environment', async () => {
    jest.replaceProperty(process, 'env', { http_proxy: proxy.address() });
    await server.ask(provider);
    expect(server.requests).toHaveLength(1);
    expect(proxy.requests).toEqual([]);
  });
});
