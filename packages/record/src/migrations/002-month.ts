export const monthMigration: readonly string[] = [];
