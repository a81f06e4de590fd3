import { secondsRegained } from '@wagelight/core/editing/totals';
import { speakDuration } from '@wagelight/core/time/format';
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
  madeAt: Instant;
}

const MOST_KEPT = 50;
const UNASKED_SECONDS = 5 * 60;

/** Latest first. It lasts until the app is closed. */
export const useUndoHistory = create<{ entries: UndoEntry[] }>(() => ({ entries: [] }));

export function remember(entry: UndoEntry): void {
  useUndoHistory.setState(({ entries }) => ({ entries: [entry, ...entries].slice(0, MOST_KEPT) }));
}

export function useUndo(): (entry: UndoEntry) => Promise<void> {
  const run = useRun();
  return async entry => {
    const { change, name, madeAt } = entry;
    const regained = secondsRegained(change.sittings, madeAt, useLiveClock.getState().now);
    const isAgreed =
      regained <= UNASKED_SECONDS ||
      (await confirm({
        title: 'Run the clock again?',
        message: `It will be as if it never stopped, so the ${speakDuration(regained)} since then will count as work.`,
        label: 'Run the clock',
      }));
    if (!isAgreed) return;

    await run(undoChange, change);
    useUndoHistory.setState(({ entries }) => ({ entries: entries.filter(each => each !== entry) }));
    if (change.sittings.some(({ before }) => before?.end === null)) chooseClient(null);
    showToast({ tone: 'success', message: `The ${name} was undone.` });
  };
}
