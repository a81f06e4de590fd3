export type SettingsRoutes = {
  /** `forCoach` puts the coach's section first. */
  Settings: { forCoach: true } | undefined;
  WorkerName: { name: string };
};
