// Stands in for the native half of each library, so that its own JavaScript runs under ours.
// Import this before any adapter.
import fs from 'node:fs';
import { Linking, NativeModules } from 'react-native';
import { CloudStoreModule, drive } from './cloud';
import { emptySandbox, HtmlToPdf, RNFSManager, RNShare, sandbox } from './files';
import { connections } from './sqlite';
import { keychainItems, RNAsyncStorage, RNKeychainManager, stores } from './storage';

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => require('./sqlite').NitroSQLite },
}));

export const pendingNotifications = new Map();

const emitting = module => Object.assign(module, { addListener() {}, removeListeners() {} });

export const native = {
  CloudStoreModule: emitting(CloudStoreModule),
  HtmlToPdf,
  RNAsyncStorage,
  RNFSManager: emitting(RNFSManager),
  RNKeychainManager,
  RNShare,
  LockScreen: { start: async () => {}, stop: async () => {} },
  RNBootSplash: { hide: async () => true },
  RNHapticFeedback: { trigger() {} },
  NotifeeApiModule: emitting({
    getNotificationSettings: async () => ({ authorizationStatus: -1 }),
    requestPermission: async () => ({ authorizationStatus: 1 }),
    getTriggerNotificationIds: async () => [...pendingNotifications.keys()],
    cancelTriggerNotificationsWithIds: async ids =>
      ids.forEach(id => pendingNotifications.delete(id)),
    cancelAllNotifications: async () => pendingNotifications.clear(),
    async createTriggerNotification(notification, { timestamp }) {
      pendingNotifications.set(notification.id, { ...notification, timestamp });
    },
  }),
};

Object.assign(NativeModules, native);
Linking.getInitialURL.mockResolvedValue(null);

const spies = [];

/** `jest.spyOn`, undone after the test. Restoring all mocks would empty React Native's own. */
export function watch(object, method) {
  spies.push(jest.spyOn(object, method));
  return spies.at(-1);
}

beforeEach(() => {
  emptySandbox();
  drive.signedIn = true;
  for (const held of [drive.files, stores, keychainItems, pendingNotifications]) held.clear();
});

afterEach(() => {
  for (const spy of spies.splice(0)) spy.mockRestore();
});

afterAll(async () => {
  for (const connection of connections.values()) await connection.close();
  fs.rmSync(sandbox, { recursive: true });
});
