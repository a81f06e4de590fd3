import { failed } from '../src/client';
import { PROVIDERS } from '../src/providers';
import { json, KEY, providerServer } from './providerServer';

const server = providerServer();

const reply = (content, finish_reason = 'stop', refusal = null) =>
  json(200, { choices: [{ message: { role: 'assistant', content, refusal }, finish_reason }] });
const error = (status, code = null, type = 'invalid_request_error') =>
  json(status, { error: { message: 'No.', type, param: null, code } });

test('sends the path, headers and body that OpenAI takes', async () => {
  await server.ask('openai', { model: PROVIDERS.openai.defaultModel });

  expect(server.requests).toEqual([
    {
      method: 'POST',
      url: '/v1/chat/completions',
      headers: expect.objectContaining({
        authorization: `Bearer ${KEY}`,
        'cache-control': 'no-store',
        'content-type': 'application/json',
      }),
      body: {
        model: 'gpt-6-luna',
        max_completion_tokens: 1024,
        reasoning_effort: 'none',
        store: false,
        messages: [
          { role: 'developer', content: 'Be kind.' },
          { role: 'user', content: 'Is tea fine?' },
          { role: 'assistant', content: 'Yes.' },
          { role: 'user', content: 'And "café" ☕?\n' },
        ],
      },
    },
  ]);
});

test('leaves an unfamiliar model its reasoning, and room for it', async () => {
  await server.ask('openai', { model: 'gpt-9' });
  expect(server.requests[0].body).toEqual({
    model: 'gpt-9',
    max_completion_tokens: 4096,
    store: false,
    messages: expect.any(Array),
  });
});

test.each([
  ['an answer', reply('\nYes\0.\n'), { kind: 'answer', text: 'Yes.', cutShort: false }],
  ['the token limit', reply('Ye', 'length'), { kind: 'answer', text: 'Ye', cutShort: true }],
  ['a refusal', reply(null, 'stop', 'I cannot help.'), failed('refused')],
  ['the content filter', reply('Well', 'content_filter'), failed('refused')],
  ['no content', reply(null), failed('empty')],
  ['a limit spent on reasoning', reply(' ', 'length'), failed('empty')],
  ['400', error(400, 'unsupported_parameter'), failed('bad-request')],
  ['401', error(401, 'invalid_api_key'), failed('key-rejected')],
  ['403', error(403, 'unsupported_country_region_territory'), failed('not-permitted')],
  ['429', error(429, 'rate_limit_exceeded'), failed('rate-limited')],
  ['429 with a quota type', error(429, null, 'insufficient_quota'), failed('no-credit')],
  ['429 with a quota code', error(429, 'insufficient_quota'), failed('no-credit')],
  ['429 for no credit', error(429, 'credit_balance_exhausted'), failed('no-credit')],
  ['429 for a spend limit', error(429, 'project_spend_limit_exceeded'), failed('no-credit')],
  ['500', error(500), failed('provider-trouble')],
  ['503', error(503), failed('provider-trouble')],
])('reads %s, from one request', async (_, played, outcome) => {
  server.play(played);
  expect(await server.ask('openai')).toEqual(outcome);
  expect(server.requests).toHaveLength(1);
});

test('after a 404, suggests another small chat model that is not shutting down', async () => {
  const data = [
    { id: 'whisper-1' },
    { id: 'gpt-5.4-nano' },
    { id: 'gpt-5.4-mini', shutdown_date: null },
    { id: 'gpt-5.6-luna', shutdown_date: '2027-06-01' },
    { id: 'gpt-6-luna' },
  ];
  server.play(error(404, 'model_not_found'), json(200, { data }));

  expect(await server.ask('openai', { model: 'gpt-6-luna' })).toEqual({
    ...failed('unknown-model'),
    suggestedModel: 'gpt-5.4-mini',
  });
  expect(server.requests[1]).toMatchObject({ method: 'GET', url: '/v1/models', body: undefined });
});
