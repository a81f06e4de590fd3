import { useQueryClient } from '@tanstack/react-query';
import { SECOND } from '@wagelight/core/time/instant';
import { useRef, useState } from 'react';
import { describeFailure, showFailure } from '../store/toasts';
import { holdHiddenTabs } from './hiddenTabs';

const PAUSE_IN_TYPING = SECOND;

interface Autosave<Value> {
  /** Resolves to whether the latest value is stored. Never rejects. */
  save: (value: Value) => Promise<boolean>;
  /** Why the latest value is not stored. */
  problem: string | undefined;
}

/** Saves as the user types. Keystrokes that come during a write are gathered into the next one. */
export function useAutosave<Value>(write: (value: Value) => Promise<unknown>): Autosave<Value> {
  const [problem, setProblem] = useState<string>();
  const latest = useRef({ turn: 0, saved: Promise.resolve(true) });
  const queries = useQueryClient();

  const save = (value: Value): Promise<boolean> => {
    setTimeout(holdHiddenTabs(queries), PAUSE_IN_TYPING);
    const turn = latest.current.turn + 1;
    const saved = latest.current.saved.then(async wasSaved => {
      if (latest.current.turn !== turn) return wasSaved;
      try {
        await write(value);
        setProblem(undefined);
        return true;
      } catch (error) {
        setProblem(describeFailure(error));
        // The field may have closed by now.
        if (wasSaved) showFailure(error);
        return false;
      }
    });
    latest.current = { turn, saved };
    return saved;
  };

  return { save, problem };
}
