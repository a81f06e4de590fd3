export type BackupRoutes = {
  Restore: undefined;
  About: undefined;
  Licenses: undefined;
  License: { name: string; text: string };
};
