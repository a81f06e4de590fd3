import { totalRows } from '@wagelight/core/copies/contents';
import { newSafetyName, type SafetyReason } from '@wagelight/core/copies/names';
import { outdatedSafetyCopies } from '@wagelight/core/copies/retention';
import { Refusal } from '@wagelight/core/refusal';
import type { Instant } from '@wagelight/core/time/instant';
import type { Command } from '../sql/database';
import { readSnapshot, type Snapshot } from './format';
import type { SnapshotFolder } from './store';
import { writeCopy } from './writeCopy';

/**
 * The command, made to save the record as it stood, which it also returns. The file is written
 * last, before the commit: a refused command then pushes out no earlier safety copy, and a failed
 * write rolls the command back.
 */
export function withSafetyCopy<Input>(
  folder: SnapshotFolder,
  reason: SafetyReason,
  command: Command<Input, unknown>,
): Command<Input, Snapshot> {
  return async (tx, input, at) => {
    const before = await readSnapshot(tx, at.now);
    await command(tx, input, at);
    if (totalRows(before.counts) === 0) return before;
    try {
      await writeCopy(folder, newSafetyName(await folder.list(), reason, at.now), before.json);
    } catch {
      throw new Refusal(
        'A safety copy could not be saved, so nothing was changed. Free some space on your phone and try again.',
      );
    }
    return before;
  };
}

export async function pruneSafetyCopies(folder: SnapshotFolder, now: Instant): Promise<void> {
  for (const name of outdatedSafetyCopies(await folder.list(), now)) await folder.remove(name);
}
