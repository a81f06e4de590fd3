import type { Device, Haptics, Presence } from '@wagelight/mobile/src/services/device';
import { nativeCall, nativeChange } from './phone/calls';
import { now } from './phone/clock';
import { createSignal } from './phone/signal';
import { phoneState } from './phone/state';

const presenceChanges = createSignal<Presence>();
const links = createSignal<string>({ waits: true });
let presence: Presence = 'foreground';
let finishLaunch: () => void;

/** Resolves when the app hides its launch screen. */
export const launched = new Promise<void>(resolve => {
  finishLaunch = resolve;
});

export const openLink = links.send;

export function announcePresence(next: Presence): void {
  if (next === presence) return;
  presence = next;
  presenceChanges.send(next);
}

export const device: Device = {
  now,
  zone: () => phoneState.getState().zone,
  hourStyle: () => phoneState.getState().hourStyle,
  onPresenceChange: presenceChanges.listen,
  onLink: links.listen,
  setAppearance(appearance) {
    phoneState.setState({ appearance });
  },
  openSystemSettings: () =>
    nativeChange(null, state => ({ systemSettingsVisits: state.systemSettingsVisits + 1 })),
  hideLaunchScreen: () => nativeCall(null, finishLaunch),
};

export const haptics: Haptics = {
  play(lastHaptic) {
    phoneState.setState({ lastHaptic });
  },
};
