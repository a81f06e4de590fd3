import type { ConnectCoach } from '@wagelight/coach/client';
import type { SnapshotFolder, SnapshotStore } from '@wagelight/record/snapshot/store';
import type { SqlDriver } from '@wagelight/record/sql/driver';
import type { Device, Haptics } from './device';
import type { ExportFiles, PdfPrinter, ShareSheet } from './exports';
import type { LockScreen } from './lockScreen';
import type { Notifications } from './notifications';
import type { Pickers } from './pickers';
import type { FlagStorage, Keychain } from './storage';

/** Everything outside the app. The entry point decides what stands behind each. */
export interface Services {
  openDatabase: () => Promise<SqlDriver>;
  device: Device;
  flags: FlagStorage;
  keychain: Keychain;
  iCloud: SnapshotStore;
  safetyCopies: SnapshotFolder;
  connectCoach: ConnectCoach;
  lockScreen: LockScreen;
  notifications: Notifications;
  pdf: PdfPrinter;
  files: ExportFiles;
  shareSheet: ShareSheet;
  haptics: Haptics;
  pickers: Pickers;
}
