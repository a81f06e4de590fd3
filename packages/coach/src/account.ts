import { COACH_PROVIDERS } from '@wagelight/core/fasting/provider';
import { z } from 'zod';

const KEY_LIMIT = 1000;
const MODEL_LIMIT = 200;

/** Zero-width spaces, direction marks and the like, which come along with copied text. */
const UNSEEN = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
/** What surrounds a key that was saved as a header or an environment variable. */
const WRAPPING = /^\s*(?:Bearer\s+|(?:export\s+)?\w+_API_KEY\s*=)|["'“”‘’\s]/g;
const FITS_A_HEADER = /^[!-~]*$/;
/** Its older keys have 48 characters and no word after the prefix. */
const OPENAI_KEY = /^sk-(?:proj-|svcacct-|admin-|[A-Za-z\d]{48}$)/;

export const keyField = z
  .string()
  .overwrite(key => key.replace(UNSEEN, '').replace(WRAPPING, ''))
  .min(1, 'Paste your key.')
  .max(KEY_LIMIT, 'That is too long to be a key. Copy only the key and paste it again.')
  .regex(
    FITS_A_HEADER,
    'This has a character that keys never have, such as a long dash or “…”. Copy the whole key and paste it again.',
  );

export const modelField = z
  .string()
  .overwrite(model => model.replace(UNSEEN, '').trim())
  .min(1, 'Enter a model name.')
  // The model name is kept in the record, where a key must never go.
  .refine(model => !/^sk-/i.test(model), 'That looks like a key. Enter a model name here.')
  .max(MODEL_LIMIT, 'That is too long to be a model name.')
  .regex(
    /^[\w.:/@-]*$/,
    'Enter the model’s ID as your provider lists it, with plain hyphens and no spaces.',
  );

export const keyForm = z
  .object({ provider: z.enum(COACH_PROVIDERS), key: keyField })
  // Sending a key to the wrong provider would give it away.
  .refine(({ provider, key }) => provider === 'anthropic' || !key.startsWith('sk-ant-'), {
    path: ['key'],
    error: 'That is an Anthropic key. Choose Anthropic, or paste an OpenAI key.',
  })
  .refine(({ provider, key }) => provider === 'openai' || !OPENAI_KEY.test(key), {
    path: ['key'],
    error: 'That is an OpenAI key. Choose OpenAI, or paste an Anthropic key.',
  });

export const accountForm = keyForm.safeExtend({ model: modelField });
