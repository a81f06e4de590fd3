import { failed } from '../src/client';
import { PROVIDERS } from '../src/providers';
import { json, KEY, providerServer } from './providerServer';

const server = providerServer();

const words = text => ({ type: 'text', text });
const thinking = { type: 'thinking', thinking: 'Hmm.', signature: 'abc' };
const reply = (content, stop_reason = 'end_turn') => json(200, { content, stop_reason });
const error = (status, type, more = {}) =>
  json(status, { type: 'error', error: { type, message: 'No.', ...more }, request_id: 'req_1' });
const answer = (text, cutShort) => ({ kind: 'answer', text, cutShort });

test('sends the path, headers and body that Anthropic takes', async () => {
  await server.ask('anthropic', { model: PROVIDERS.anthropic.defaultModel });

  expect(server.requests).toEqual([
    {
      method: 'POST',
      url: '/v1/messages',
      headers: expect.objectContaining({
        authorization: `Bearer ${KEY}`,
        'anthropic-version': '2026-10-21',
        'content-type': 'application/json',
      }),
      body: {
        model: 'claude-haiku-5-5',
        max_tokens: 1024,
        thinking: { type: 'disabled' },
        system: 'Be kind.',
        messages: [
          { role: 'user', content: 'Is tea fine?' },
          { role: 'assistant', content: 'Yes.' },
          { role: 'user', content: 'And "café" ☕?\n' },
        ],
      },
    },
  ]);
  expect(server.requests[0].headers).not.toHaveProperty('x-api-key');
});

test('leaves an unfamiliar model its thinking, and room for it', async () => {
  await server.ask('anthropic', { model: 'claude-haiku-9' });
  expect(server.requests[0].body).toMatchObject({ model: 'claude-haiku-9', max_tokens: 4096 });
  expect(server.requests[0].body).not.toHaveProperty('thinking');
});

test.each([
  [
    'text after thinking',
    reply([thinking, words('Yes, '), words('fine.')]),
    answer('Yes, fine.', false),
  ],
  ['a new stop reason', reply([words('Yes.')], 'something_new'), answer('Yes.', false)],
  ['the token limit', reply([words('Ye')], 'max_tokens'), answer('Ye', true)],
  ['a full context', reply([words('Ye')], 'model_context_window_exceeded'), answer('Ye', true)],
  ['a refusal', reply([words('Well')], 'refusal'), failed('refused')],
  ['only thinking', reply([thinking], 'max_tokens'), failed('empty')],
  ['no blocks', reply([]), failed('empty')],
  ['400', error(400, 'invalid_request_error'), failed('bad-request')],
  [
    '400 for no credit',
    error(400, 'invalid_request_error', { message: 'Your credit balance is too low.' }),
    failed('no-credit'),
  ],
  [
    '400 for a spend limit',
    error(400, 'invalid_request_error', { message: 'You have reached your spend limit.' }),
    failed('no-credit'),
  ],
  ['401', error(401, 'authentication_error'), failed('key-rejected')],
  ['402', error(402, 'billing_error'), failed('no-credit')],
  ['403', error(403, 'permission_error'), failed('not-permitted')],
  ['413', error(413, 'request_too_large'), failed('bad-request')],
  ['429', error(429, 'rate_limit_error'), failed('rate-limited')],
  [
    '429 for a spend limit',
    error(429, 'rate_limit_error', { details: { error_code: 'workspace_spend_limit_reached' } }),
    failed('no-credit'),
  ],
  ['500', error(500, 'api_error'), failed('provider-trouble')],
  ['529', error(529, 'overloaded_error'), failed('provider-trouble')],
])('reads %s, from one request', async (_, played, outcome) => {
  server.play(played);
  expect(await server.ask('anthropic')).toEqual(outcome);
  expect(server.requests).toHaveLength(1);
});

test('suggests the newest active Haiku after a 404', async () => {
  const data = [
    { id: 'claude-opus-8', line: 'opus', lifecycle: 'active' },
    { id: 'claude-other', line: null, lifecycle: 'active' },
    { id: 'claude-haiku-8', line: 'haiku', lifecycle: 'deprecated' },
    { id: 'claude-haiku-7', line: 'haiku', lifecycle: 'active' },
    { id: 'claude-haiku-6', line: 'haiku', lifecycle: 'active' },
  ];
  server.play(error(404, 'not_found_error'), json(200, { data, has_more: false }));

  expect(await server.ask('anthropic')).toEqual({
    ...failed('unknown-model'),
    suggestedModel: 'claude-haiku-7',
  });
  expect(server.requests[1]).toMatchObject({
    method: 'GET',
    url: '/v1/models?limit=100',
    headers: { authorization: `Bearer ${KEY}`, 'anthropic-version': '2026-10-21' },
    body: undefined,
  });
});
