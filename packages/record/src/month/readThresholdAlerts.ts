import type { AlertSource } from '../schedule/source';

export const readThresholdAlerts: AlertSource = () => Promise.resolve([]);
