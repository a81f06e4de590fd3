import type { Id } from '@wagelight/core/id';
import { create } from 'zustand';

/** What the Timer's pickers hold. Null follows the record: the running or latest client and task. */
export const useTimerChoice = create<{ clientId: Id | null; taskName: string | null }>(() => ({
  clientId: null,
  taskName: null,
}));

export function chooseClient(clientId: Id | null): void {
  useTimerChoice.setState({ clientId, taskName: null });
}

export function chooseTask(clientId: Id, taskName: string): void {
  useTimerChoice.setState({ clientId, taskName });
}
