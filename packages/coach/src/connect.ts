import type { CoachProvider } from '@wagelight/core/fasting/provider';
import { SECOND } from '@wagelight/core/time/instant';
import type { ConnectCoach } from './client';
import { httpCoach } from './http/httpCoach';

const ADDRESSES: Record<CoachProvider, string> = {
  anthropic: 'https://api.anthropic.com',
  openai: 'https://api.openai.com',
};

export const connectCoach: ConnectCoach = account =>
  httpCoach(account, { address: ADDRESSES[account.provider], timeout: 30 * SECOND });
