import { correct, type Correction } from '@wagelight/record/editing/correct';
import { useRun } from '../../data/useRun';
import { useLiveClock } from '../../store/liveClock';
import { showToast } from '../../store/toasts';
import { describeChange } from './changeWords';
import { remember, useUndo } from './undoHistory';

/** Makes a correction, says what it did, and offers to undo it. */
export function useCorrect(): (correction: Correction) => Promise<void> {
  const run = useRun();
  const undo = useUndo();
  return async correction => {
    const change = await run(correct, correction);
    if (!change) return;
    const { done, name } = describeChange(correction, change);
    const isStop = correction.kind === 'stop' || correction.kind === 'stopAndStart';
    const entry = { change, name, isStop, madeAt: useLiveClock.getState().now };
    remember(entry);
    showToast({
      tone: 'success',
      message: done,
      action: { label: 'Undo', onPress: () => undo(entry) },
    });
  };
}
