import { deleteComment, editComment } from '@/services/api/comments';
import type { PostComment } from '@/services/community/types';

import { useCommunityMutation, type CommunityMutation } from './useCommunityMutation';

export function useEditComment(commentId: string): CommunityMutation<string, PostComment> {
  return useCommunityMutation({
    sendRequest: (httpClient, text: string) => editComment(httpClient, commentId, text),
    updateCache: (cache, comment) => cache.replaceComment(comment),
    successMessage: 'Comment updated',
  });
}

export function useDeleteComment(comment: PostComment): CommunityMutation {
  return useCommunityMutation({
    sendRequest: (httpClient) => deleteComment(httpClient, comment.id),
    updateCache: (cache) => cache.removeComment(comment),
    successMessage: 'Comment deleted',
  });
}
