import { deletePost, editPost, reportPost } from '@/services/api/posts';
import type { Post, ReportReason } from '@/services/community/types';

import { useCommunityMutation, type CommunityMutation } from './useCommunityMutation';

export function useEditPost(postId: string): CommunityMutation<string, Post> {
  return useCommunityMutation({
    sendRequest: (httpClient, text: string) => editPost(httpClient, postId, text),
    updateCache: (cache, { text, editedAt }) => cache.updatePost(postId, { text, editedAt }),
    successMessage: 'Post updated',
  });
}

export function useDeletePost(postId: string): CommunityMutation {
  return useCommunityMutation({
    sendRequest: (httpClient) => deletePost(httpClient, postId),
    updateCache: (cache) => cache.removePost(postId),
    successMessage: 'Post deleted',
  });
}

export function useReportPost(postId: string): CommunityMutation<ReportReason> {
  return useCommunityMutation({
    sendRequest: (httpClient, reason: ReportReason) => reportPost(httpClient, postId, reason),
    updateCache: (cache) => cache.removePost(postId),
    successMessage: 'Thanks for your report',
  });
}
