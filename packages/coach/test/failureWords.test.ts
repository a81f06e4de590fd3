import { failureWords } from '../src/failureWords';

test.each([
  ['key-rejected', 'Key rejected', 'settings'],
  ['not-permitted', 'Not allowed', 'settings'],
  ['unknown-model', 'Model not found', 'settings'],
  ['bad-request', 'Question not accepted', 'settings'],
  ['no-credit', 'Out of credit', 'none'],
  ['refused', 'The coach would not answer', 'reword'],
  ['rate-limited', 'Too many questions', 'retry'],
  ['provider-trouble', 'OpenAI is having trouble', 'retry'],
  ['timeout', 'No answer in time', 'retry'],
  ['offline', 'No connection', 'retry'],
  ['empty', 'The answer was empty', 'retry'],
])('%s reads “%s” and offers %s', (failure, title, remedy) => {
  expect(failureWords({ failure }, 'openai')).toMatchObject({ title, remedy });
});

test.each([
  [undefined, 'a moment'],
  [1, '1 second'],
  [61, '2 minutes'],
  [3600, '1 hour'],
])('words a wait of %s seconds', (retryAfterSeconds, wait) => {
  expect(failureWords({ failure: 'rate-limited', retryAfterSeconds }, 'anthropic').message).toBe(
    `Anthropic asked for a pause. Wait ${wait}, then try again.`,
  );
});

test('names the suggested model', () => {
  const outcome = { failure: 'unknown-model', suggestedModel: 'gpt-5.4-mini' };
  expect(failureWords(outcome, 'openai').message).toContain('Change it to gpt-5.4-mini');
});
