import { MINUTE, SECOND, toInstant, type Instant, type Zone } from '@wagelight/core/time/instant';
import type { OpenRecord } from '../open';
import { readSnapshot } from './format';
import {
  addCopy,
  reviewCopies,
  spareLatestCopy,
  type OwnCopies,
  type Remembered,
} from './ownCopies';
import { watchForEndedSitting } from './sittingWatch';
import type { UploadStatus } from './store';

const SAVE_DELAY = MINUTE;
const UPLOAD_CHECK_DELAY = 5 * SECOND;

/** A new copy is `just-saved`, and `waiting` only if it has not left by the first check. */
export type CopyStatus = (
  UploadStatus | { state: 'just-saved' | 'unavailable' | 'not-saved' | 'nothing-saved-yet' }
) & { uploadedAt?: Instant | null };

export function isKeepingUp(status: CopyStatus | null): boolean {
  return status?.state === 'uploaded' || status?.state === 'just-saved';
}

interface Surroundings extends OwnCopies {
  record: OpenRecord;
  clock: { now(): number; zone(): Zone };
  isOn: () => boolean;
  /** When the oldest change that is in no copy was made. */
  changedAt: Remembered<Instant | null>;
  onStatus: (status: CopyStatus) => void;
}

/** Decides when the iCloud copy is written. Its jobs take turns, and a failure becomes a status. */
export interface CopyKeeper {
  noteChange: () => Promise<void>;
  /** Call it each second. It saves an ended sitting or a minute-old change, and follows an upload. */
  tick: () => Promise<void>;
  /** Saves now, unless the latest copy already holds this record. */
  save: () => Promise<void>;
  check: () => Promise<void>;
  /** Runs a restore. The last copy of the record that it replaces is then kept for good. */
  whileReplacing: <Result>(restore: () => Promise<Result>) => Promise<Result>;
  whenIdle: () => Promise<void>;
}

export function createCopyKeeper(surroundings: Surroundings): CopyKeeper {
  const { record, store, clock, isOn, changedAt, onStatus } = surroundings;
  const hasSittingEnded = watchForEndedSitting(record);
  let lastJob = Promise.resolve();
  let jobCount = 0;
  let changeCount = 0;
  let lastReport: { state: CopyStatus['state']; at: Instant } | undefined;

  // A clock that was set back must not put anything off.
  const hasPassed = (delay: number, since: Instant): boolean =>
    clock.now() < since || clock.now() >= since + delay;

  const isIn = (...states: CopyStatus['state'][]): boolean =>
    states.some(state => state === lastReport?.state);
  const hasFailed = (): boolean => isIn('not-saved', 'unavailable');

  function report(status: CopyStatus): void {
    lastReport = { state: status.state, at: clock.now() };
    onStatus(status);
  }

  function inTurn(job: () => Promise<void>): Promise<void> {
    jobCount++;
    lastJob = lastJob
      .then(job)
      .catch(() => report({ state: 'not-saved' }))
      .finally(() => jobCount--);
    return lastJob;
  }

  const withICloud = (job: () => Promise<void>) => (): Promise<void> =>
    inTurn(async () => {
      if (!isOn()) return;
      if (await store.isAvailable()) await job();
      else report({ state: 'unavailable' });
    });

  async function saveNow(): Promise<void> {
    const changesSeen = changeCount;
    const now = toInstant(clock.now());
    // Marked as owed, so that a failure or a kill is followed by another try.
    if (changedAt.get() === null) await changedAt.set(now);
    await addCopy(surroundings, await record.read(readSnapshot, now), now);
    await changedAt.set(null);
    if (changeCount !== changesSeen) await changedAt.set(now);

    const { latest, uploadedAt } = await reviewCopies(surroundings, clock.zone());
    const wasWell = !lastReport || isIn('uploaded');
    if (latest?.state === 'waiting' && wasWell) report({ state: 'just-saved', uploadedAt });
    else report({ ...(latest ?? { state: 'nothing-saved-yet' }), uploadedAt });
  }

  const save = withICloud(saveNow);
  const check = withICloud(async () => {
    if (hasFailed()) return saveNow();
    const { latest, uploadedAt } = await reviewCopies(surroundings, clock.zone());
    if (!latest) return saveNow();
    report({ ...latest, uploadedAt });
  });

  return {
    save,
    check,
    async noteChange() {
      changeCount++;
      if (!isOn() || changedAt.get() !== null) return;
      await changedAt.set(clock.now()).catch(() => report({ state: 'not-saved' }));
    },
    async tick() {
      if (jobCount > 0 || !lastReport || !isOn()) return;
      if (await hasSittingEnded(changeCount)) return save();
      const owedSince = hasFailed() ? lastReport.at : changedAt.get();
      const isUploading = isIn('just-saved', 'waiting', 'failed');
      if (owedSince !== null && hasPassed(SAVE_DELAY, owedSince)) await save();
      else if (isUploading && hasPassed(UPLOAD_CHECK_DELAY, lastReport.at)) await check();
    },
    whileReplacing(restore) {
      const restored = lastJob.then(restore);
      const spare = (): Promise<void> => spareLatestCopy(surroundings);
      return inTurn(() => restored.then(spare, () => undefined)).then(() => restored);
    },
    whenIdle: () => lastJob,
  };
}
