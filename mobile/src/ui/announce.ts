import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { spellOutDurations } from './speech';

const ECHO = 500;
const justSaid = new Set<string>();

/**
 * Has VoiceOver say it, since iOS has no live regions. A plain announcement would be cut off by
 * the focus moving, as it does whenever a sheet closes.
 */
export function announce(words: string): void {
  if (justSaid.has(words)) return;
  justSaid.add(words);
  setTimeout(() => justSaid.delete(words), ECHO);
  AccessibilityInfo.announceForAccessibilityWithOptions(spellOutDurations(words), {
    queue: true,
    priority: 'high',
  });
}

/** Announces the words when they appear or change. */
export function useAnnouncement(words: string | undefined): void {
  useEffect(() => {
    if (words !== undefined) announce(words);
  }, [words]);
}
