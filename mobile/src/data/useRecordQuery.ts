import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { memoize } from '@wagelight/core/collections';
import { newId } from '@wagelight/core/id';
import type { Query } from '@wagelight/record/sql/database';
import { use } from 'react';
import { IsOnViewContext } from '../store/useLive';
import { mayHiddenTabsRead } from './hiddenTabs';
import { useRecord } from './recordContext';

// Function names do not survive a release build, so each query is given a key.
const keyOf = memoize<object, string>(newId);

/**
 * Reads the record, and again after each change. `query` must be a module-level function.
 * While new arguments load, the last result stays on view.
 */
export function useRecordQuery<Args extends unknown[], Result>(
  query: Query<Args, Result>,
  ...args: Args
): UseQueryResult<Result> {
  const record = useRecord();
  const isOnView = use(IsOnViewContext);
  return useQuery({
    queryKey: [keyOf(query), ...args],
    queryFn: () => record.read(query, ...args),
    enabled: () => isOnView || mayHiddenTabsRead(),
    placeholderData: keepPreviousData,
  });
}
