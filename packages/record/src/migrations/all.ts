import { workMigration } from './001-work';

/**
 * A record's `user_version` is how many of these it has had. A released one never changes.
 * Each is a list, because the phone's driver runs only the first statement of a string.
 */
export const MIGRATIONS: readonly (readonly string[])[] = [workMigration];
