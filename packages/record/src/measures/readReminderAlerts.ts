import type { AlertSource } from '../schedule/source';

export const readReminderAlerts: AlertSource = () => Promise.resolve([]);
