import { cleanText } from '@wagelight/core/text';
import { SECOND } from '@wagelight/core/time/instant';
import { AxiosError, isAxiosError, isCancel, type AxiosResponse } from 'axios';
import { z } from 'zod';
import { failed, type CoachFailure, type CoachOutcome } from '../client';
import type { Protocol } from './protocol';

const words = z.string().catch('');

/** Both providers' error bodies. A gateway's error page has none of this. */
const errorBody = z.object({
  error: z.object({
    type: words,
    code: words,
    message: words,
    details: z.object({ error_code: words }).catch({ error_code: '' }),
  }),
});

type ProviderError = z.output<typeof errorBody>['error'];

const NO_CREDIT_CODE =
  /(insufficient_quota|credit_balance_exhausted|spend_limit_(reached|exceeded))$/;
const NO_CREDIT_MESSAGE = /credit balance|(spend|spending|usage) limit/i;

/** An empty balance comes as a 400 or a 429, which otherwise mean something else. */
function isOutOfCredit(status: number, error: ProviderError): boolean {
  return (
    [error.type, error.code, error.details.error_code].some(code => NO_CREDIT_CODE.test(code)) ||
    (status === 400 && NO_CREDIT_MESSAGE.test(error.message))
  );
}

function failureOf({ status, data }: AxiosResponse<unknown>): CoachFailure {
  const error = errorBody.safeParse(data).data?.error;
  if (status === 401) return 'key-rejected';
  if (status === 402 || (error && isOutOfCredit(status, error))) return 'no-credit';
  if (status === 403) return 'not-permitted';
  if (status === 404 || error?.code === 'model_not_found') return 'unknown-model';
  if (status === 408) return 'timeout';
  if (status === 429) return 'rate-limited';
  return status >= 400 && status < 500 ? 'bad-request' : 'provider-trouble';
}

function secondsToWait({ headers }: AxiosResponse<unknown>): number | undefined {
  const retryAfter = String(headers['retry-after']);
  const seconds =
    Number(headers['retry-after-ms']) / SECOND ||
    Number(retryAfter) ||
    (Date.parse(retryAfter) - Date.parse(String(headers.date))) / SECOND;
  return Number.isFinite(seconds) && seconds > 0 ? Math.ceil(seconds) : undefined;
}

export function outcomeOfResponse(
  response: AxiosResponse<unknown>,
  protocol: Protocol,
): CoachOutcome {
  if (response.status >= 300) {
    return { ...failed(failureOf(response)), retryAfterSeconds: secondsToWait(response) };
  }
  const reply = protocol.reply.safeParse(response.data).data;
  if (!reply) return failed('provider-trouble');
  if (reply.refused) return failed('refused');
  const text = cleanText(reply.text).trim();
  return text ? { kind: 'answer', text, cutShort: reply.cutShort } : failed('empty');
}

/**
 * For a request that got no whole response. The phone's XMLHttpRequest tells a timeout apart, and
 * gives one bare error for all the rest: airplane mode, no DNS, bad TLS, a dropped connection.
 */
export function outcomeOfError(error: unknown): CoachOutcome {
  const timedOut = isCancel(error) || (isAxiosError(error) && error.code === AxiosError.ETIMEDOUT);
  return failed(timedOut ? 'timeout' : 'offline');
}
