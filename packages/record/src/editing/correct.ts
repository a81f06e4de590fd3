import type { Id } from '@wagelight/core/id';
import type { Occasion } from '@wagelight/core/time/entered';
import type { Tx } from '../sql/database';
import { startClock, stopClock } from '../work/clock';
import { clearOfSeconds } from '../work/clash';
import { readRunningSitting, readSitting } from '../work/readSitting';
import { deleteSitting, writeSitting } from '../work/writeSitting';
import { trackChange, type Change, type Tracker } from './change';
import { draftOf, type Proposal } from './draft';

export type Correction =
  | Proposal
  | { kind: 'delete'; sittingId: Id }
  | { kind: 'stopAndStart'; clientId: Id; taskName: string };

async function carryOut(
  tx: Tx,
  correction: Correction,
  tracker: Tracker,
  at: Occasion,
): Promise<void> {
  switch (correction.kind) {
    case 'delete':
      return deleteSitting(tx, correction.sittingId);
    case 'stop':
      await stopClock(tx, correction.chosen, at);
      return;
    case 'stopAndStart': {
      const { clientId, taskName } = correction;
      await tracker.addTask({ clientId, name: taskName });
      await startClock(tx, { clientId, taskName, stopOther: true }, at);
      tracker.include(await readRunningSitting(tx));
      return;
    }
    default: {
      const sitting = await clearOfSeconds(tx, await draftOf(tx, correction, tracker.addTask, at));
      tracker.include(sitting);
      return writeSitting(tx, sitting, at);
    }
  }
}

/** Makes a correction, and gives what `undoChange` needs. Null if it changed nothing. */
export async function correct(
  tx: Tx,
  correction: Correction,
  at: Occasion,
): Promise<Change | null> {
  const subject =
    correction.kind === 'add'
      ? null
      : await ('sittingId' in correction
          ? readSitting(tx, correction.sittingId)
          : readRunningSitting(tx));
  return trackChange(tx, subject, tracker => carryOut(tx, correction, tracker, at));
}
