import { z } from 'zod';
import { ANSWER_AND_THINKING_TOKENS, ANSWER_TOKENS, type Protocol } from './protocol';

/** Other models may answer this option with a 400. */
const CAN_DISABLE_THINKING = ['claude-haiku-5-5', 'claude-haiku-4-5'];

export const anthropic: Protocol = {
  chatPath: '/v1/messages',
  // One long page, so that the newest Haiku is on it.
  modelsPath: '/v1/models?limit=100',
  headers: { 'anthropic-version': '2026-10-21' },

  chatBody: (model, messages) => ({
    model,
    system:
      messages
        .filter(({ role }) => role === 'system')
        .map(({ text }) => text)
        .join('\n\n') || undefined,
    messages: messages
      .filter(({ role }) => role !== 'system')
      .map(({ role, text }) => ({ role, content: text })),
    ...(CAN_DISABLE_THINKING.includes(model)
      ? { max_tokens: ANSWER_TOKENS, thinking: { type: 'disabled' } }
      : { max_tokens: ANSWER_AND_THINKING_TOKENS }),
  }),

  reply: z
    .object({
      content: z.array(z.object({ type: z.string(), text: z.string().nullish() })),
      stop_reason: z.string().nullish(),
    })
    .transform(({ content, stop_reason: reason }) => ({
      text: content
        .filter(({ type }) => type === 'text')
        .map(({ text }) => text)
        .join(''),
      cutShort: reason === 'max_tokens' || reason === 'model_context_window_exceeded',
      refused: reason === 'refusal',
    })),

  // The list comes newest first.
  smallModels: z
    .object({ data: z.array(z.looseObject({ id: z.string() })) })
    .transform(({ data }) =>
      data
        .filter(({ line, lifecycle }) => line === 'haiku' && lifecycle === 'active')
        .map(({ id }) => id),
    ),
};
