/** What can be made to fail, with its name in the panel. */
export const FAULTS = {
  databaseOpen: 'Opening the record',
  databaseWrites: 'Saving to the record',
  flags: 'Settings',
  iCloud: 'iCloud Drive',
  safetyCopies: 'Safety copies',
  keychain: 'Keychain',
  lockScreen: 'Lock Screen',
  notifications: 'Notifications',
  files: 'Exported files',
  pdf: 'PDF',
  share: 'Share sheet',
};

export type Fault = keyof typeof FAULTS;
