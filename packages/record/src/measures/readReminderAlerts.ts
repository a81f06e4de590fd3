import { planReminders } from '@wagelight/core/measures/plan';
import type { AlertSource } from '../schedule/source';
import { readMeasures } from './readMeasures';

export const readReminderAlerts: AlertSource = async (db, at) =>
  planReminders(await readMeasures(db), at);
