import { create } from 'zustand';

/** The goal picked for the next fast. Null repeats the last one. */
export const useGoalChoice = create<number | null>(() => null);

export function chooseGoal(hours: number | null): void {
  useGoalChoice.setState(hours, true);
}
