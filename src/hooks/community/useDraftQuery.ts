import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { PostDraft } from '@/domain/community/contentRules';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import { getPost } from '@/services/api/posts';
import { catchNotFound } from '@/services/community/communityErrors';
import { loadDraft } from '@/services/community/loadDraft';
import { getPublishAttempt, hasPublishedPost } from '@/services/community/storedDraft';

import { COMMUNITY_KEY } from './queryKeys';
import { useCommunityServices } from './useCommunityServices';

/** Loads the stored draft once per visit to Compose Post. */
export function useDraftQuery(): UseQueryResult<{ draft: PostDraft; isFirstPost: boolean }> {
  const { photoPicker } = useServices();
  const { database } = useSession();
  return useQuery({
    queryKey: ['postDraft'],
    queryFn: async () => ({
      draft: await loadDraft(database, photoPicker),
      isFirstPost: !(await database.read(hasPublishedPost)),
    }),
    gcTime: 0,
  });
}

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
