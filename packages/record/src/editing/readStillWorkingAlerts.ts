import type { AlertSource } from '../schedule/source';

export const readStillWorkingAlerts: AlertSource = () => Promise.resolve([]);
