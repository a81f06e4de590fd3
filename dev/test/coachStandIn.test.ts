import { COACH_REPLIES, coachStandIn } from '../stand-ins/coach';

const messages = [{ role: 'user', text: 'Hello' }];

async function ask(reply, airplaneMode = false) {
  const requests = [];
  const connect = coachStandIn({
    reply: () => reply,
    airplaneMode: () => airplaneMode,
    onRequest: request => requests.push(request),
  });
  const outcome = await connect({ provider: 'openai', key: 'fake', model: 'small' }).ask(messages);
  return { outcome, requests };
}

test.concurrent.each(COACH_REPLIES)(
  'plays %s and logs the request without its key',
  async reply => {
    const { outcome, requests } = await ask(reply);
    expect(outcome.failure ?? (outcome.cutShort ? 'cut-short' : outcome.kind)).toBe(reply);
    expect(requests).toEqual([{ provider: 'openai', model: 'small', messages }]);
  },
);

test('sends nothing in airplane mode', async () => {
  expect(await ask('answer', true)).toEqual({
    outcome: { kind: 'failure', failure: 'offline' },
    requests: [],
  });
});
