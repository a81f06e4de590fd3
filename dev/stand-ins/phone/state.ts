import type { CoachProvider } from '@wagelight/core/fasting/provider';
import type { PlannedNotification } from '@wagelight/core/notifications/planned';
import type { HourStyle } from '@wagelight/core/time/format';
import type { Zone } from '@wagelight/core/time/instant';
import type { Appearance, Haptic } from '@wagelight/mobile/src/services/device';
import type { LockScreenDisplay } from '@wagelight/mobile/src/services/lockScreen';
import type { NotificationPermission } from '@wagelight/mobile/src/services/notifications';
import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';
import type { CoachReply, CoachRequest } from '../coach';
import type { Fault } from './faults';

/** What the phone's owner, or the world around it, decides. */
export interface Switches {
  hourStyle: HourStyle;
  airplaneMode: boolean;
  iCloud: 'on' | 'off' | 'full' | 'downloading';
  liveActivities: boolean;
  notificationPermission: NotificationPermission;
  /** What the user will say to the system's question. */
  allowsNotifications: boolean;
  cancelsShare: boolean;
  coachReply: CoachReply;
  failing: Fault[];
}

/** What goes when the app is deleted. */
interface Installation extends Pick<Switches, 'notificationPermission'> {
  flags: Record<string, string>;
  pending: PlannedNotification[];
  delivered: PlannedNotification[];
  activity: { display: LockScreenDisplay; startedAt: number } | null;
  /** iCloud files whose contents are on this phone. */
  downloaded: string[];
  appearance: Appearance;
  lastHaptic: Haptic | null;
  systemSettingsVisits: number;
}

export interface PhoneState extends Switches, Installation {
  clock: { frozenAt: number } | { offset: number };
  zone: Zone;
  locked: boolean;
  keychain: Partial<Record<CoachProvider, string>>;
  /** iCloud files that have not left the phone. */
  unsent: string[];
  coachRequests: CoachRequest[];
}

export function freshInstall(): Installation {
  return {
    notificationPermission: 'not-asked',
    flags: {},
    pending: [],
    delivered: [],
    activity: null,
    downloaded: [],
    appearance: 'system',
    lastHaptic: null,
    systemSettingsVisits: 0,
  };
}

export function newPhone(): PhoneState {
  return {
    ...freshInstall(),
    hourStyle: '12-hour',
    airplaneMode: false,
    iCloud: 'on',
    liveActivities: true,
    allowsNotifications: true,
    cancelsShare: false,
    coachReply: 'answer',
    failing: [],
    clock: { offset: 0 },
    zone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    locked: false,
    keychain: {},
    unsent: [],
    coachRequests: [],
  };
}

/** The simulated phone. It outlives a reload, as a phone outlives a killed app. */
export const phoneState = createStore<PhoneState>()(
  persist(newPhone, { name: 'phone', partialize: ({ locked, ...lasting }) => lasting }),
);
