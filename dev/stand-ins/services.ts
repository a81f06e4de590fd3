import type { Services } from '@wagelight/mobile/src/services/services';
import { coachStandIn } from './coach';
import { openDatabase } from './database/database';
import { device, haptics } from './device';
import { files, pdf, shareSheet } from './exports';
import { snapshotFolder } from './folders';
import { iCloud } from './iCloud';
import { lockScreen } from './lockScreen';
import { notifications } from './notifications';
import { phoneState } from './phone/state';
import { DayPicker, TimePicker } from './pickers';
import { flags, keychain } from './storage';

export const standIns: Services = {
  openDatabase,
  device,
  flags,
  keychain,
  iCloud,
  safetyCopies: snapshotFolder('safetyCopies'),
  connectCoach: coachStandIn({
    reply: () => phoneState.getState().coachReply,
    airplaneMode: () => phoneState.getState().airplaneMode,
    onRequest(request) {
      phoneState.setState(state => ({ coachRequests: [...state.coachRequests, request] }));
    },
  }),
  lockScreen,
  notifications,
  pdf,
  files,
  shareSheet,
  haptics,
  pickers: { DayPicker, TimePicker },
};
