import type { StoreApi } from 'zustand';
import { useTimerChoice } from '../../store/timerChoice';
import { useToast } from '../../store/toasts';
import { useTimesheetChoice } from '../timesheet/choice';

function reset<State>(store: StoreApi<State>): void {
  store.setState(store.getInitialState(), true);
}

/** Empties what memory holds of a record that has gone. An Undo would write part of it back. */
export function forgetOldRecord(): void {
  reset(useToast);
  reset(useTimerChoice);
  reset(useTimesheetChoice);
}
