import { useMutationState } from '@tanstack/react-query';

import { likePost, unlikePost } from '@/services/api/posts';
import { getFailureMessage } from '@/services/community/communityErrors';
import type { Post } from '@/services/community/types';
import { showErrorToast } from '@/store/toastStore';

import { useCommunityMutation } from './useCommunityMutation';

interface LikeControl {
  isLiked: boolean;
  likeCount: number;
  toggleLike: () => void;
}

/**
 * The cache holds only what the server confirmed. The newest pending tap is applied on top of it,
 * so a failure needs no rollback and a refetch cannot undo a tap.
 */
export function useLike(post: Post): LikeControl {
  const mutationKey = ['like', post.id];
  const { mutate: setLiked } = useCommunityMutation({
    mutationKey,
    // Mutations of one scope run in order, so the last tap is also the last request.
    scope: { id: `like-${post.id}` },
    sendRequest: (httpClient, shouldLike: boolean) =>
      shouldLike ? likePost(httpClient, post.id) : unlikePost(httpClient, post.id),
    updateCache: (cache, likeState) => cache.updatePost(post.id, likeState),
    onError: (error) => showErrorToast(getFailureMessage(error)),
  });
  const pendingValues = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => state.variables === true,
  });

  const isLiked = pendingValues.at(-1) ?? post.isLiked;
  const otherLikeCount = post.isLiked ? post.likeCount - 1 : post.likeCount;
  return {
    isLiked,
    likeCount: isLiked ? otherLikeCount + 1 : otherLikeCount,
    toggleLike: () => setLiked(!isLiked),
  };
}
