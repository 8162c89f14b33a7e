import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useQueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Page } from '@/services/community/types';

import { useServerRefresh } from './useServerRefresh';

export interface PagedQuery<Item> {
  /** Undefined until the first page is loaded. */
  items: Item[] | undefined;
  /** True if the latest request failed. */
  isOffline: boolean;
  isFetching: boolean;
  hasNextPage: boolean;
  loadNextPage: () => void;
  refetchLoadedPages: () => Promise<unknown>;
  /** Discards the later pages if the request succeeds. */
  refetchFirstPage: () => Promise<unknown>;
}

export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | null, signal: AbortSignal) => Promise<Page<Item>>,
): PagedQuery<Item> {
  const queryClient = useQueryClient();
  const options = infiniteQueryOptions({
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });
  const query = useInfiniteQuery(options);
  const { data, hasNextPage, isFetching, isFetchingNextPage, fetchNextPage, refetch } = query;
  const { isOffline } = useServerRefresh(query);
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);

  function loadNextPage(): void {
    if (hasNextPage && !isFetchingNextPage) void fetchNextPage();
  }

  async function refetchFirstPage(): Promise<void> {
    await queryClient.cancelQueries({ queryKey });
    // `isOffline` reports the failure.
    await queryClient.infiniteQuery({ ...options, pages: 1 }).catch(() => undefined);
  }

  return {
    items,
    isOffline,
    isFetching,
    hasNextPage,
    loadNextPage,
    refetchLoadedPages: () => refetch(),
    refetchFirstPage,
  };
}
