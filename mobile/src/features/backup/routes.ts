export type BackupRoutes = {
  Restore: undefined;
};
