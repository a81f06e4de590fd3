import { useQueryClient } from '@tanstack/react-query';
import { Refusal } from '@wagelight/core/refusal';
import type { Occasion } from '@wagelight/core/time/entered';
import type { Command } from '@wagelight/record/sql/database';
import { useCallback } from 'react';
import { useServices } from '../services/context';
import type { Device } from '../services/device';
import { resetLiveClock } from '../store/liveClock';
import { getHourStyle } from '../store/preferences';
import { holdHiddenTabs } from './hiddenTabs';
import { useRecord } from './recordContext';

export type Run = <Input, Output>(
  command: Command<Input, Output>,
  input: NoInfer<Input>,
) => Promise<Output>;

export function thisOccasion(device: Device): Occasion {
  return { ...resetLiveClock(device), hourStyle: getHourStyle() };
}

/** SQLite does not always know that the disk is full, as when it cannot even make its journal. */
function explain(error: unknown): never {
  if (error instanceof Refusal) throw error;
  throw new Refusal(
    String(error).includes('disk is full')
      ? 'That was not saved, because your phone’s storage is full. Free some space and try again.'
      : 'That was not saved, and your record is as it was. Check that your phone has free space, then try again.',
  );
}

/** Runs a command, and resolves once what is on view has read its result. It rejects with a `Refusal`. */
export function useRun(): Run {
  const record = useRecord();
  const queries = useQueryClient();
  const { device } = useServices();
  return useCallback(
    async (command, input) => {
      const output = await record.run(command, input, thisOccasion(device)).catch(explain);
      // A first read still under way would otherwise be kept, though it began before the change.
      await queries.cancelQueries();
      const release = holdHiddenTabs(queries);
      await queries.invalidateQueries().finally(release);
      return output;
    },
    [record, queries, device],
  );
}
