export const trialMigration: readonly string[] = [];
