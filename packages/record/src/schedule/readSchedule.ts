import type { PlannedNotification } from '@wagelight/core/notifications/planned';
import { fitSchedule } from '@wagelight/core/notifications/schedule';
import { readStillWorkingAlerts } from '../editing/readStillWorkingAlerts';
import { readFastAlerts } from '../fasting/readFastAlerts';
import { readReminderAlerts } from '../measures/readReminderAlerts';
import { readThresholdAlerts } from '../month/readThresholdAlerts';
import type { Db } from '../sql/database';
import type { AlertContext } from './source';

/** Every notification that should be pending, if nothing more is done in the app. */
export async function readSchedule(db: Db, at: AlertContext): Promise<PlannedNotification[]> {
  const byPriority = [];
  for (const source of [
    readThresholdAlerts,
    readStillWorkingAlerts,
    readFastAlerts,
    readReminderAlerts,
  ]) {
    byPriority.push(await source(db, at));
  }
  return fitSchedule(byPriority, at.now);
}
