import { goalTime } from '@wagelight/core/fasting/fast';
import type { Upcoming } from '@wagelight/core/today/sentence';
import { readLatestFast } from '@wagelight/record/fasting/readFasts';
import { useRecordQuery } from '../../data/useRecordQuery';

/** The sentence itself leaves out a goal that has passed. */
export function useFastEnd(): Upcoming | null {
  const { data: fast } = useRecordQuery(readLatestFast);
  return fast?.end === null ? { phrase: 'the fast ending', at: goalTime(fast) } : null;
}
