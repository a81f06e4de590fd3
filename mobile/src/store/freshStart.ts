import { create } from 'zustand';

export const useFreshStarts = create(() => 0);

/** Throws away every screen, with whatever it holds, and opens the app on Today. */
export function startAfresh(): void {
  useFreshStarts.setState(starts => starts + 1, true);
}
