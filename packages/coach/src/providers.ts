import type { CoachProvider } from '@wagelight/core/fasting/provider';

interface ProviderFacts {
  name: string;
  /** Small and cheap, since the user pays. */
  defaultModel: string;
  /** Where the user makes a key. */
  keyPage: string;
}

export const PROVIDERS: Record<CoachProvider, ProviderFacts> = {
  anthropic: {
    name: 'Anthropic',
    defaultModel: 'claude-haiku-5-5',
    keyPage: 'https://platform.claude.com/settings/keys',
  },
  openai: {
    name: 'OpenAI',
    defaultModel: 'gpt-6-luna',
    keyPage: 'https://platform.openai.com/api-keys',
  },
};
