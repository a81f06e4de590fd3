import { Refusal } from '@wagelight/core/refusal';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export interface Toast {
  tone: 'success' | 'warning' | 'danger';
  message: string;
  action?: { label: string; onPress: () => unknown };
}

const SHORT = 3400;
const LONG = 10_000;
/** Finding a toast's button by ear takes longer. */
const WITH_VOICEOVER = 3;

/** One at a time: a newer toast replaces the one on view. */
export const useToast = create<Toast | null>(() => null);

export function dismissToast(toast: Toast): void {
  useToast.setState(shown => (shown === toast ? null : shown), true);
}

export function showToast(toast: Toast): void {
  useToast.setState(toast, true);
  const stay = toast.tone === 'success' && !toast.action ? SHORT : LONG;
  void AccessibilityInfo.isScreenReaderEnabled().then(isOn =>
    setTimeout(() => dismissToast(toast), isOn && toast.action ? stay * WITH_VOICEOVER : stay),
  );
}

export function describeFailure(error: unknown): string {
  return error instanceof Refusal ? error.message : 'That did not work. Please try again.';
}

export function showFailure(error: unknown): void {
  showToast({ tone: 'danger', message: describeFailure(error) });
}
