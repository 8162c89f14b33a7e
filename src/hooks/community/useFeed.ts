import { useMemo } from 'react';

import { removeDuplicates } from '@/domain/community/contentLists';
import { listPosts } from '@/services/api/posts';
import type { Post } from '@/services/community/types';

import { FEED_KEY } from './queryKeys';
import { useCommunityServices } from './useCommunityServices';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useStoredFeed } from './useStoredFeed';

/** Returns the stored page until the server responds. */
export function useFeed(): PagedQuery<Post> {
  const { httpClient, cache } = useCommunityServices();
  const storedPosts = useStoredFeed();
  const { items, ...feed } = usePagedQuery(FEED_KEY, async (cursor, signal) => {
    const page = await listPosts(httpClient, cursor);
    if (cursor === null && !signal.aborted) cache.storeFirstPage(page.items);
    return page;
  });
  const loadedPosts = useMemo(() => items && removeDuplicates(items), [items]);

  return { ...feed, items: loadedPosts ?? storedPosts };
}
