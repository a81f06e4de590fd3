import type { Id } from '@wagelight/core/id';
import type { OpenRecord } from '../open';
import { readRunningSitting } from '../work/readSitting';

/**
 * Gives a function that says whether a running sitting has ended since it was last called. It
 * reads the record only when the count of changes has moved.
 */
export function watchForEndedSitting(
  record: OpenRecord,
): (changeCount: number) => Promise<boolean> {
  let changesSeen: number | undefined;
  let runningId: Id | undefined;

  return async changeCount => {
    if (changeCount === changesSeen) return false;
    changesSeen = changeCount;
    const before = runningId;
    runningId = (await record.read(readRunningSitting).catch(() => null))?.id;
    return before !== undefined && before !== runningId;
  };
}
