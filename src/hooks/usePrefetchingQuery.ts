import { useIsFocused } from '@react-navigation/native';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { createQueryOptions, type DatabaseQuery } from './useDatabaseQuery';
import { useFocusedDatabaseQuery } from './useFocusedDatabaseQuery';
import { useSession } from './useSession';

/** Lets the screen draw the result of `query` first. */
const PREFETCH_DELAY_MS = 75;

/**
 * Reads `query` while the screen is focused, and keeps the previous data meanwhile. Then caches the
 * queries that one tap can lead to, so that the tap needs one render and no SQL.
 * `listNextQueries` must be memoized.
 */
export function usePrefetchingQuery<Data>(
  query: DatabaseQuery<Data>,
  listNextQueries: () => DatabaseQuery<Data>[],
): UseQueryResult<Data> {
  const { database } = useSession();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const result = useFocusedDatabaseQuery({ ...query, keepsPreviousData: true });
  const { dataUpdatedAt } = result;

  useEffect(() => {
    if (!isFocused || dataUpdatedAt === 0) return undefined;
    let isCancelled = false;
    const timer = setTimeout(async () => {
      // Sequential, so that a weigh-in waits for at most one of them.
      for (const nextQuery of listNextQueries()) {
        if (isCancelled) return;
        await queryClient.prefetchQuery(createQueryOptions(database, nextQuery));
      }
    }, PREFETCH_DELAY_MS);
    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [database, queryClient, listNextQueries, isFocused, dataUpdatedAt]);

  return result;
}
