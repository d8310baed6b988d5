import { useCallback, useState } from 'react';

import { useSubscription } from './useSubscription';

/**
 * Subscribes to createSubscription({ maxCount, isFirstPage }), and doubles maxCount on loadMore.
 * One live query has no gaps between pages, and doubling keeps the total reads linear.
 * Returns `{ records, hasMore, isLoadingMore, loadMore, status, retry }`.
 */
export function usePagedSubscription(createSubscription, firstPageSize) {
  const [maxCount, setMaxCount] = useState(firstPageSize);
  const createPage = (count) =>
    createSubscription({ maxCount: count, isFirstPage: count === firstPageSize });

  const { data, status, retry } = useSubscription(createPage(maxCount));
  const isLoadingMore = !data && maxCount > firstPageSize;
  const previousPage = useSubscription(isLoadingMore ? createPage(maxCount / 2) : null);

  return {
    records: data ?? previousPage.data,
    hasMore: isLoadingMore || data?.length === maxCount,
    isLoadingMore,
    loadMore: useCallback(() => setMaxCount(2 * maxCount), [maxCount]),
    status,
    retry,
  };
}
