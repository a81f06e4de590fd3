import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { httpCoach } from '../src/http/httpCoach';

export const KEY = 'not-a-real-key-0123';

const MESSAGES = [
  { role: 'system', text: 'Be kind.' },
  { role: 'user', text: 'Is tea fine?' },
  { role: 'assistant', text: 'Yes.' },
  { role: 'user', text: 'And "café" ☕?\n' },
];

export const json =
  (status, body, headers = {}) =>
  response =>
    response
      .writeHead(status, { 'content-type': 'application/json', ...headers })
      .end(JSON.stringify(body));

/**
 * A server on 127.0.0.1 that records requests and plays the replies it is given, in order. Tests
 * get their client from its `ask`, which knows no other address.
 */
export function providerServer() {
  const requests = [];
  let replies = [];
  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    const body = await text(request);
    requests.push({ method, url, headers, body: body ? JSON.parse(body) : undefined });
    response.setHeader('connection', 'close');
    (replies.shift() ?? json(500, {}))(response);
  });
  const address = () => `http://127.0.0.1:${server.address().port}`;

  beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
  afterEach(() => {
    server.closeAllConnections();
    requests.length = 0;
    replies = [];
  });
  afterAll(() => once(server.close(), 'close'));

  return {
    requests,
    address,
    play: (...next) => replies.push(...next),
    ask: (provider, { key = KEY, model = 'any-model', timeout = 30_000 } = {}) =>
      httpCoach({ provider, key, model }, { address: address(), timeout }).ask(MESSAGES),
  };
}
