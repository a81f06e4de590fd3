export type SettingsRoutes = {
  Settings: undefined;
  WorkerName: { name: string };
};
