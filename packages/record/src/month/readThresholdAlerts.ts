import { thresholdAlerts } from '@wagelight/core/month/alerts';
import { addDays, monthOf, monthsThrough } from '@wagelight/core/time/calendar';
import { dayOf } from '@wagelight/core/time/zone';
import type { AlertSource } from '../schedule/source';
import { readRunningSitting } from '../work/readSitting';
import { readWatch } from './readMonth';

/** A clock may run on into next month while the app sleeps. */
const DAYS_AHEAD = 7;

export const readThresholdAlerts: AlertSource = async (db, at) => {
  const running = await readRunningSitting(db);
  if (!running) return [];
  const day = dayOf(at.now, running.zone);
  const alerts = [];
  for (const month of monthsThrough(monthOf(day), monthOf(addDays(day, DAYS_AHEAD)))) {
    const watch = await readWatch(db, month);
    if (watch) alerts.push(...thresholdAlerts(watch, at));
  }
  return alerts;
};
