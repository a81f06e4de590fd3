export const paychecksMigration: readonly string[] = [];
