import { AccessibilityInfo } from 'react-native';

export const voiceOver = {
  isOn: false,
  /** What the app has announced, or moved VoiceOver's focus to, since it was launched. */
  spoken: [] as string[],
};

/** Supplies the calls to VoiceOver that react-native-web lacks. */
export function listenAsVoiceOver(): void {
  Object.assign(AccessibilityInfo, {
    isScreenReaderEnabled: () => Promise.resolve(voiceOver.isOn),
    announceForAccessibilityWithOptions: (words: string) => voiceOver.spoken.push(words),
    sendAccessibilityEvent: (view: HTMLElement) => voiceOver.spoken.push(view.innerText),
  });
}
