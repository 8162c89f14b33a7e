import { useQuery } from '@tanstack/react-query';

import { getPost } from '@/services/api/posts';
import { catchNotFound } from '@/services/community/communityErrors';
import { getPublishAttempt } from '@/services/community/storedDraft';

import { COMMUNITY_KEY } from './queryKeys';
import { useCommunityServices } from './useCommunityServices';

/** Returns true if a publish attempt that appeared to fail did reach the server. */
export function useIsDraftInFeed(): boolean {
  const { httpClient, database } = useCommunityServices();
  const { data: post } = useQuery({
    queryKey: [...COMMUNITY_KEY, 'attemptedPost'],
    queryFn: async () => {
      const attempt = await database.read(getPublishAttempt);
      return attempt && catchNotFound(getPost(httpClient, attempt.postId));
    },
    gcTime: 0,
  });
  return Boolean(post);
}
