import { z } from 'zod';
import { ANSWER_AND_THINKING_TOKENS, ANSWER_TOKENS, type Protocol } from './protocol';

/** Other models may answer this option with a 400. */
const CAN_SKIP_REASONING = ['gpt-6-luna'];
/** OpenAI's list does not say which models can chat, so only these are ever suggested. */
const SMALL_CHAT_MODELS = ['gpt-6-luna', 'gpt-5.6-luna', 'gpt-5.4-mini', 'gpt-5.4-nano'];

const choice = z.object({
  message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
  finish_reason: z.string().nullish(),
});

export const openai: Protocol = {
  chatPath: '/v1/chat/completions',
  modelsPath: '/v1/models',
  headers: {},

  chatBody: (model, messages) => ({
    model,
    messages: messages.map(({ role, text }) => ({
      role: role === 'system' ? 'developer' : role,
      content: text,
    })),
    // Left out, this follows the project's logging setting, which may keep journal text.
    store: false,
    ...(CAN_SKIP_REASONING.includes(model)
      ? { max_completion_tokens: ANSWER_TOKENS, reasoning_effort: 'none' }
      : { max_completion_tokens: ANSWER_AND_THINKING_TOKENS }),
  }),

  reply: z
    .object({ choices: z.tuple([choice], z.unknown()) })
    .transform(({ choices: [{ message, finish_reason: reason }] }) => ({
      text: message.content ?? '',
      cutShort: reason === 'length',
      refused: Boolean(message.refusal) || reason === 'content_filter',
    })),

  smallModels: z
    .object({ data: z.array(z.looseObject({ id: z.string() })) })
    .transform(({ data }) =>
      SMALL_CHAT_MODELS.filter(id => data.some(model => model.id === id && !model.shutdown_date)),
    ),
};
