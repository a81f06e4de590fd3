import type { AlertSource } from '../schedule/source';

export const readFastAlerts: AlertSource = () => Promise.resolve([]);
