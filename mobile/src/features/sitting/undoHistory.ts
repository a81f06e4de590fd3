import { undoWarning } from '@wagelight/core/editing/undoWarning';
import type { Instant } from '@wagelight/core/time/instant';
import type { Change } from '@wagelight/record/editing/change';
import { undoChange } from '@wagelight/record/editing/undo';
import { create } from 'zustand';
import { useRun } from '../../data/useRun';
import { useLiveClock } from '../../store/liveClock';
import { confirm } from '../../store/questions';
import { chooseClient } from '../../store/timerChoice';
import { showToast } from '../../store/toasts';

export interface UndoEntry {
  change: Change;
  /** Follows "Undo". */
  name: string;
  isStop: boolean;
  madeAt: Instant;
}

const MOST_KEPT = 50;

/** Latest first. It lasts until the app is closed. */
export const useUndoHistory = create<{ entries: UndoEntry[] }>(() => ({ entries: [] }));

export function remember(entry: UndoEntry): void {
  useUndoHistory.setState(({ entries }) => ({ entries: [entry, ...entries].slice(0, MOST_KEPT) }));
}

export function useUndo(): (entry: UndoEntry) => Promise<void> {
  const run = useRun();
  return async entry => {
    const { change, name, madeAt } = entry;
    const message = undoWarning(change.sittings, madeAt, useLiveClock.getState().now);
    const isAgreed =
      message === null ||
      (await confirm({ title: `Undo the ${name}?`, message, label: 'Yes, undo it' }));
    if (!isAgreed) return;

    await run(undoChange, change);
    useUndoHistory.setState(({ entries }) => ({ entries: entries.filter(each => each !== entry) }));
    if (change.sittings.some(({ before }) => before?.end === null)) chooseClient(null);
    showToast({ tone: 'success', message: `The ${name} was undone.` });
  };
}
