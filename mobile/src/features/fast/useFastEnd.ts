import type { Upcoming } from '@wagelight/core/today/sentence';

export function useFastEnd(): Upcoming | null {
  return null;
}
