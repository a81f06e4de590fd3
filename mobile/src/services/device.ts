import type { HourStyle } from '@wagelight/core/time/format';
import type { Zone } from '@wagelight/core/time/instant';

export type Unsubscribe = () => void;
export type Presence = 'foreground' | 'background';
export type Appearance = 'system' | 'light' | 'dark';

export interface Device {
  /** Milliseconds since 1970, not cut to seconds. */
  now(): number;
  /** Slow on the phone, so the app asks on foreground and before a command, not on each tick. */
  zone(): Zone;
  /** What the phone's locale uses. */
  hourStyle(): HourStyle;
  onPresenceChange(listener: (presence: Presence) => void): Unsubscribe;
  /** Hears the link that launched the app, if any, then each later one. */
  onLink(listener: (url: string) => void): Unsubscribe;
  /** Makes keyboards, pickers and the share sheet match the app. */
  setAppearance(appearance: Appearance): void;
  openSystemSettings(): Promise<void>;
  hideLaunchScreen(): Promise<void>;
}

export type Haptic = 'light' | 'selection' | 'success' | 'warning' | 'error';

export interface Haptics {
  play(haptic: Haptic): void;
}
