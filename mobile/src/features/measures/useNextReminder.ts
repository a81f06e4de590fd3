import type { Upcoming } from '@wagelight/core/today/sentence';

export function useNextReminder(): Upcoming | null {
  return null;
}
