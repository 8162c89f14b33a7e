import { useMemo } from 'react';

import { removeDuplicates, sortOldestFirst } from '@/domain/community/contentLists';
import { listComments } from '@/services/api/comments';
import type { PostComment } from '@/services/community/types';

import { getCommentsKey } from './queryKeys';
import { useCommunityServices } from './useCommunityServices';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export function useComments(postId: string): PagedQuery<PostComment> {
  const { httpClient } = useCommunityServices();
  const { items, ...query } = usePagedQuery(getCommentsKey(postId), (cursor) =>
    listComments(httpClient, postId, cursor),
  );
  const comments = useMemo(() => items && sortOldestFirst(removeDuplicates(items)), [items]);

  return { ...query, items: comments };
}
