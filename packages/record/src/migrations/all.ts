import { workMigration } from './001-work';
import { monthMigration } from './002-month';
import { paychecksMigration } from './003-paychecks';
import { measuresMigration } from './004-measures';
import { fastingMigration } from './005-fasting';
import { trialMigration } from './006-trial';

/**
 * A record's `user_version` is how many of these it has had. A released one never changes.
 * Each is a list, because the phone's driver runs only the first statement of a string.
 */
export const MIGRATIONS: readonly (readonly string[])[] = [
  workMigration,
  monthMigration,
  paychecksMigration,
  measuresMigration,
  fastingMigration,
  trialMigration,
];
