import type { QueryClient } from '@tanstack/react-query';

let holds = 0;

export const mayHiddenTabsRead = (): boolean => holds === 0;

/** Leaves the record to what is on view. The other tabs catch up when the last hold is released. */
export function holdHiddenTabs(queries: QueryClient): () => void {
  holds++;
  return () => {
    if (--holds > 0) return;
    void queries.refetchQueries(
      { predicate: query => query.isStaleByTime(Infinity) },
      { cancelRefetch: false },
    );
  };
}
