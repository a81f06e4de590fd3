export const fastingMigration: readonly string[] = [];
