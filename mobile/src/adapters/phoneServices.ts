import { connectCoach } from '@wagelight/coach/connect';
import type { Services } from '../services/services';
import { openDatabase } from './database';
import { connectDevice } from './device';
import { exportFiles } from './exportFiles';
import { flags } from './flags';
import { haptics } from './haptics';
import { iCloud } from './iCloud';
import { keychain } from './keychain';
import { lockScreen } from './lockScreen';
import { connectNotifications } from './notifications';
import { pdf } from './pdf';
import { pickers } from './pickers';
import { safetyCopies } from './safetyCopies';
import { shareSheet } from './shareSheet';

export const phoneServices: Services = {
  openDatabase,
  device: connectDevice(),
  flags,
  keychain,
  iCloud,
  safetyCopies,
  connectCoach,
  lockScreen,
  notifications: connectNotifications(),
  pdf,
  files: exportFiles,
  shareSheet,
  haptics,
  pickers,
};
