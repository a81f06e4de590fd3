import type { RowCounts } from '@wagelight/core/copies/contents';
import { parseSnapshot, type ParsedSnapshot } from '@wagelight/record/snapshot/format';
import { restoreSnapshot } from '@wagelight/record/snapshot/restore';
import { withSafetyCopy } from '@wagelight/record/snapshot/safetyCopies';
import { useState } from 'react';
import { useRun } from '../../data/useRun';
import { useServices } from '../../services/context';
import { useCopyKeeper } from '../../store/iCloudCopy';
import { describeFailure, showToast } from '../../store/toasts';
import { forgetOldRecord } from './forgetOldRecord';

export type Restore = (load: () => ParsedSnapshot | Promise<ParsedSnapshot>) => Promise<void>;

type Step =
  | { name: 'choosing'; problem?: string }
  | { name: 'restoring'; percent: number }
  | { name: 'restored'; counts: RowCounts; undo: () => Promise<void> };

export function useRestore(): [Step, Restore] {
  const { safetyCopies } = useServices();
  const run = useRun();
  const keeper = useCopyKeeper();
  const [step, setStep] = useState<Step>({ name: 'choosing' });

  async function replace(load: Parameters<Restore>[0], isUndo = false): Promise<void> {
    const onProgress = (share: number): void =>
      setStep({ name: 'restoring', percent: Math.floor(share * 100) });
    onProgress(0);
    try {
      const snapshot = await load();
      const command = withSafetyCopy(safetyCopies, 'restore', restoreSnapshot);
      const before = await keeper.whileReplacing(() => run(command, { snapshot, onProgress }));
      forgetOldRecord();
      showToast({ tone: 'success', message: isUndo ? 'Restore undone.' : 'Record restored.' });
      const undo = (): Promise<void> => replace(() => parseSnapshot(before.json), true);
      setStep(isUndo ? { name: 'choosing' } : { name: 'restored', counts: snapshot.counts, undo });
    } catch (error) {
      setStep({ name: 'choosing', problem: describeFailure(error) });
    }
  }

  return [step, replace];
}
