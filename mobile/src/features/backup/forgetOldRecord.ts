import { monthOf } from '@wagelight/core/time/calendar';
import { todayAt } from '@wagelight/core/time/zone';
import type { StoreApi } from 'zustand';
import { useLiveClock } from '../../store/liveClock';
import { useTimerChoice } from '../../store/timerChoice';
import { useToast } from '../../store/toasts';
import { useGoalChoice } from '../fast/clock/goalChoice';
import { showMonth } from '../month/monthOnView';
import { useUndoHistory } from '../sitting/undoHistory';
import { useTimesheetChoice } from '../timesheet/choice';

function reset<State>(store: StoreApi<State>): void {
  store.setState(store.getInitialState(), true);
}

/** Empties what memory holds of a record that has gone. An Undo would write part of it back. */
export function forgetOldRecord(): void {
  reset(useToast);
  reset(useUndoHistory);
  reset(useTimerChoice);
  reset(useTimesheetChoice);
  reset(useGoalChoice);
  showMonth(monthOf(todayAt(useLiveClock.getState())));
}
