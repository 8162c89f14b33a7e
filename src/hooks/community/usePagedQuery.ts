import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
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
  /** Reloads every loaded page. */
  refresh: () => Promise<unknown>;
}

export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | null, signal: AbortSignal) => Promise<Page<Item>>,
): PagedQuery<Item> {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });
  const { data, hasNextPage, isFetching, isFetchingNextPage, fetchNextPage, refetch } = query;
  const { isOffline } = useServerRefresh(query);
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);

  function loadNextPage(): void {
    if (hasNextPage && !isFetchingNextPage) void fetchNextPage();
  }

  return { items, isOffline, isFetching, hasNextPage, loadNextPage, refresh: () => refetch() };
}
