import { AccessibilityInfo } from 'react-native';

/** What the app has announced, or moved VoiceOver's focus to, since it was launched. */
export const spoken: string[] = [];

/** Supplies the calls to VoiceOver that react-native-web lacks. */
export function listenAsVoiceOver(): void {
  Object.assign(AccessibilityInfo, {
    isScreenReaderEnabled: () => Promise.resolve(false),
    announceForAccessibility: (words: string) => spoken.push(words),
    announceForAccessibilityWithOptions: (words: string) => spoken.push(words),
    sendAccessibilityEvent: (view: HTMLElement) => spoken.push(view.innerText),
  });
}
