import { blockAccount, listBlocks, unblockAccount } from '@/services/api/blocks';
import { getFailureMessage } from '@/services/community/communityErrors';
import type { BlockedAuthor, Content } from '@/services/community/types';
import { showErrorToast } from '@/store/toastStore';

import { BLOCKS_KEY } from './queryKeys';
import { useCommunityMutation, type CommunityMutation } from './useCommunityMutation';
import { useCommunityServices } from './useCommunityServices';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export function useBlockedAuthors(): PagedQuery<BlockedAuthor> {
  const { httpClient } = useCommunityServices();
  return usePagedQuery(BLOCKS_KEY, (cursor) => listBlocks(httpClient, cursor));
}

export function useBlockAuthor({ authorAccountId, authorName }: Content): CommunityMutation {
  return useCommunityMutation({
    sendRequest: (httpClient) => blockAccount(httpClient, authorAccountId),
    updateCache: (cache) => cache.removeAuthor(authorAccountId),
    invalidatesQueries: true,
    successMessage: `${authorName} is blocked`,
  });
}

export function useUnblockAuthor({ accountId, name }: BlockedAuthor): CommunityMutation {
  return useCommunityMutation({
    sendRequest: (httpClient) => unblockAccount(httpClient, accountId),
    updateCache: (cache) => cache.removeBlock(accountId),
    invalidatesQueries: true,
    successMessage: `${name} is unblocked`,
    onError: (error) => showErrorToast(getFailureMessage(error)),
  });
}
