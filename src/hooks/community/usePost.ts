import { useQuery } from '@tanstack/react-query';

import { getPost } from '@/services/api/posts';
import { catchNotFound } from '@/services/community/communityErrors';
import type { Post } from '@/services/community/types';

import { getPostKey } from './queryKeys';
import { useCommunityServices } from './useCommunityServices';
import { useServerRefresh } from './useServerRefresh';
import { useStoredFeed } from './useStoredFeed';

interface PostState {
  /** Undefined until it is loaded, and null if it was deleted or hidden. */
  post: Post | null | undefined;
  isOffline: boolean;
  isFetching: boolean;
  refetchPost: () => Promise<unknown>;
}

/** Starts with the feed's copy of the post, and writes the server's copy back to the feed. */
export function usePost(postId: string): PostState {
  const { httpClient, cache } = useCommunityServices();
  const storedPost = useStoredFeed()?.find(({ id }) => id === postId);
  const query = useQuery<Post | null>({
    queryKey: getPostKey(postId),
    queryFn: async ({ signal }) => {
      const post = await catchNotFound(getPost(httpClient, postId));
      if (signal.aborted) return post;
      if (post === null) cache.removePost(postId);
      else cache.updatePost(postId, post);
      return post;
    },
    initialData: () => cache.findFeedPost(postId),
    gcTime: 0,
  });
  const { isOffline } = useServerRefresh(query);
  const { data: post = storedPost, isFetching, refetch } = query;

  return { post, isOffline, isFetching, refetchPost: () => refetch() };
}
