import { speakDuration } from '@wagelight/core/time/format';
import { workedSeconds } from '@wagelight/core/work/sitting';
import type { Change } from '@wagelight/record/editing/change';
import type { Correction } from '@wagelight/record/editing/correct';

interface ChangeWords {
  done: string;
  /** Follows "Undo". */
  name: string;
}

const WORDS: Record<Correction['kind'], ChangeWords> = {
  stop: { done: 'Stopped.', name: 'stop' },
  stopAndStart: { done: 'Stopped one clock and started the other.', name: 'stop and start' },
  add: { done: 'Time added.', name: 'added time' },
  times: { done: 'Times changed.', name: 'change of times' },
  part: { done: 'Change saved.', name: 'last change' },
  split: { done: 'Task split.', name: 'split' },
  addBreak: { done: 'Break added.', name: 'added break' },
  removeBreak: { done: 'Break removed.', name: 'break removal' },
  removeTask: { done: 'Time removed.', name: 'time removal' },
  client: { done: 'Client changed.', name: 'change of client' },
  rate: { done: 'Rate changed.', name: 'change of rate' },
  note: { done: 'Note saved.', name: 'note change' },
  removeNote: { done: 'Note deleted.', name: 'note deletion' },
  delete: { done: 'Sitting deleted.', name: 'deletion' },
};

export function describeChange({ kind }: Correction, { sittings }: Change): ChangeWords {
  const words = WORDS[kind];
  const saved = sittings[0]?.after;
  if (!saved || (kind !== 'stop' && kind !== 'add')) return words;
  const seconds = workedSeconds(saved, saved.start);
  return {
    ...words,
    done: `${words.done} ${seconds < 60 ? 'Under a minute' : speakDuration(seconds)} saved.`,
  };
}
