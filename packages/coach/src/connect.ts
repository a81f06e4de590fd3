import type { CoachProvider } from '@wagelight/core/fasting/provider';
import { SECOND } from '@wagelight/core/time/instant';
import type { ConnectCoach } from './client';

const ADDRESSES: Record<CoachProvider, string> = {
  anthropic: 'https://api.anthropic.com',
  openai: 'https://api.openai.com',
};

export const connectCoach: ConnectCoach = account => ({
  async ask(messages) {
    // Imported on first use, so that launch does not pay for axios.
    const { httpCoach } = await import('./http/httpCoach');
    const connection = { address: ADDRESSES[account.provider], timeout: 30 * SECOND };
    return httpCoach(account, connection).ask(messages);
  },
});
