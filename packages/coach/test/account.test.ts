import { checked } from '@wagelight/core/text';
import { accountForm, keyField, modelField } from '../src/account';

test.each([
  ' abc-12_3 ',
  'abc-12_3\r\n',
  'abc-\n  12_3',
  '\ufeffabc-\u200b12_3\u00a0',
  '\u202aabc-12_3\u202c',
  '“abc-12_3”',
  'Bearer abc-12_3',
  'export OPENAI_API_KEY="abc-12_3"',
])('cleans the pasted key %j', key => {
  expect(checked(keyField, key)).toBe('abc-12_3');
});

test.each([
  ['nothing', ' \n', 'Paste your key.'],
  ['a long dash', 'abc—123', 'a character that keys never have'],
  ['a control character', 'abc\u0001123', 'a character that keys never have'],
  ['a whole page', 'abc'.repeat(1000), 'too long'],
])('refuses %s as a key, without repeating it', (_, key, message) => {
  expect(() => checked(keyField, key)).toThrow(message);
  expect(JSON.stringify(keyField.safeParse(key).error.issues)).not.toContain('abc');
});

test.each(['gpt-5.4-mini', 'ft:gpt-5.4-mini:Org::aB1'])('takes the model %s', model => {
  expect(checked(modelField, ` ${model}\n`)).toBe(model);
});

test.each([
  ['', 'Enter a model name.'],
  ['Claude Haiku 5.5', 'no spaces'],
  ['sk-ant-x', 'looks like a key'],
])('refuses the model %j', (model, message) => {
  expect(() => checked(modelField, model)).toThrow(message);
});

test.each([
  ['sk-ant-x', 'anthropic', 'openai', 'That is an Anthropic key.'],
  ['sk-proj-x', 'openai', 'anthropic', 'That is an OpenAI key.'],
  [`sk-${'x'.repeat(48)}`, 'openai', 'anthropic', 'That is an OpenAI key.'],
])('takes %s for %s and not for %s', (key, right, wrong, message) => {
  expect(checked(accountForm, { provider: right, key, model: 'm' }).key).toBe(key);
  expect(() => checked(accountForm, { provider: wrong, key, model: 'm' })).toThrow(message);
});
