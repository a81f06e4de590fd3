export const measuresMigration: readonly string[] = [];
