import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { PostDraft } from '@/domain/community/contentRules';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import { loadDraft } from '@/services/community/loadDraft';
import { hasPublishedPost } from '@/services/community/storedDraft';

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
