import type { ChatStore, Sending } from '@wagelight/coach/deliver';
import type { Moment } from '@wagelight/core/time/instant';
import type { OpenRecord } from '../open';
import type { Command, Tx } from '../sql/database';
import { beginAttempt, finishAttempt } from './questions';
import { readBackground } from './readBackground';
import { readCoachSetup } from './setup';

async function begin(tx: Tx, sending: Sending, { now }: Moment): ReturnType<ChatStore['begin']> {
  const setup = await readCoachSetup(tx);
  if (!setup) return null;
  const attempt = await beginAttempt(tx, sending);
  return attempt && { attempt, setup, background: await readBackground(tx, now) };
}

export function chatStore(
  record: Pick<OpenRecord, 'read'>,
  run: <Input, Output>(command: Command<Input, Output>, input: Input) => Promise<Output>,
): ChatStore {
  return {
    readSetup: () => record.read(readCoachSetup),
    begin: sending => run(begin, sending),
    finish: ended => run(finishAttempt, ended),
  };
}
