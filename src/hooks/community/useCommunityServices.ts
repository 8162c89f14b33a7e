import { useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import type { CommunityServices } from '@/services/community/types';

import { CommunityCache } from './CommunityCache';

export function useCommunityServices(): CommunityServices & { cache: CommunityCache } {
  const { httpClient, createUuid } = useServices();
  const { database } = useSession();
  const cache = new CommunityCache(useQueryClient(), database);

  return { httpClient, createUuid, database, cache };
}
