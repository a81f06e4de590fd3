import type { Occasion } from '@wagelight/core/time/entered';
import type { OpenRecord } from '@wagelight/record/open';

export interface Subcommand {
  /** Its name and arguments, as they are typed after FILE. */
  usage: string;
  /** Gives what goes to standard output. A thrown error's message goes to standard error. */
  run(record: OpenRecord, args: string[], at: Occasion): Promise<string | Uint8Array>;
}

export function usageError(...usages: string[]): Error {
  return new Error(`Usage: npm run -s report -- FILE ${usages.join(', or FILE ')}`);
}
