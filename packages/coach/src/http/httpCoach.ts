import type { CoachProvider } from '@wagelight/core/fasting/provider';
import axios, { type AxiosInstance } from 'axios';
import { accountForm } from '../account';
import {
  failed,
  type CoachAccount,
  type CoachClient,
  type CoachMessage,
  type CoachOutcome,
} from '../client';
import { anthropic } from './anthropic';
import { openai } from './openai';
import { outcomeOfError, outcomeOfResponse } from './outcome';
import type { Protocol } from './protocol';

const PROTOCOLS: Record<CoachProvider, Protocol> = { anthropic, openai };

interface Connection {
  address: string;
  /** Milliseconds for the whole of one question. */
  timeout: number;
}

export function httpCoach(account: CoachAccount, connection: Connection): CoachClient {
  return {
    async ask(messages) {
      const { data: usable, error } = accountForm.safeParse(account);
      if (usable) return send(messages, usable, connection);
      return failed(error.issues[0]?.path[0] === 'model' ? 'unknown-model' : 'key-rejected');
    },
  };
}

async function send(
  messages: readonly CoachMessage[],
  { provider, key, model }: CoachAccount,
  { address, timeout }: Connection,
): Promise<CoachOutcome> {
  const protocol = PROTOCOLS[provider];
  // iOS restarts its own timeout whenever a byte arrives, so only this bounds the whole wait.
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), timeout);
  const http = axios.create({
    baseURL: address,
    // no-store asks the phone's URL cache not to keep a request that holds the key.
    headers: { ...protocol.headers, Authorization: `Bearer ${key}`, 'Cache-Control': 'no-store' },
    timeout,
    signal: deadline.signal,
    transitional: { clarifyTimeoutError: true },
    validateStatus: () => true,
    // React Native keeps and sends cookies unless told not to.
    withCredentials: false,
    proxy: false,
  });
  try {
    const response = await http.post<unknown>(
      protocol.chatPath,
      protocol.chatBody(model, messages),
    );
    const outcome = outcomeOfResponse(response, protocol);
    if (outcome.kind === 'answer' || outcome.failure !== 'unknown-model') return outcome;
    const inService = await listSmallModels(http, protocol);
    return { ...outcome, suggestedModel: inService.find(id => id !== model) };
  } catch (error) {
    return outcomeOfError(error);
  } finally {
    clearTimeout(timer);
  }
}

/** Empty if the list cannot be had, so that this never hides why the question failed. */
function listSmallModels(http: AxiosInstance, protocol: Protocol): Promise<string[]> {
  return http
    .get<unknown>(protocol.modelsPath)
    .then(({ data }) => protocol.smallModels.parse(data))
    .catch(() => []);
}
