import {
  useMutation,
  useQueryClient,
  type MutationKey,
  type MutationScope,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';

import type { HttpClient } from '@/services/api/createHttpClient';
import { hasErrorCode } from '@/services/api/hasErrorCode';
import { showToast } from '@/store/toastStore';

import type { CommunityCache } from './CommunityCache';
import { COMMUNITY_KEY } from './queryKeys';
import { useCommunityServices } from './useCommunityServices';

export type CommunityMutation<Variables = void, Result = void> = UseMutationResult<
  Result,
  Error,
  Variables
>;

interface CommunityMutationOptions<Variables, Result> {
  sendRequest: (httpClient: HttpClient, variables: Variables) => Promise<Result>;
  updateCache: (cache: CommunityCache, result: Result) => void;
  /** Refetches every community query, for a change whose full effect only the server knows. */
  invalidatesQueries?: boolean;
  successMessage?: string;
  mutationKey?: MutationKey;
  scope?: MutationScope;
  onSuccess?: (result: Result) => void;
  onError?: (error: Error) => void;
}

export function useCommunityMutationOptions<Variables, Result>(
  options: CommunityMutationOptions<Variables, Result>,
): UseMutationOptions<Result, Error, Variables> {
  const queryClient = useQueryClient();
  const { httpClient, cache } = useCommunityServices();

  /** Restarts the reads that are in flight, whose responses may predate the change. */
  async function applyResult(result: Result): Promise<void> {
    const queryKey = COMMUNITY_KEY;
    const runningQueries = queryClient
      .getQueryCache()
      .findAll({ queryKey, fetchStatus: 'fetching' });
    await queryClient.cancelQueries({ queryKey });
    options.updateCache(cache, result);
    void queryClient.invalidateQueries({
      queryKey,
      predicate: (query) => options.invalidatesQueries || runningQueries.includes(query),
    });
  }

  return {
    mutationKey: options.mutationKey,
    scope: options.scope,
    mutationFn: (variables: Variables) => options.sendRequest(httpClient, variables),
    onSuccess: async (result) => {
      await applyResult(result);
      if (options.successMessage) showToast(options.successMessage);
      options.onSuccess?.(result);
    },
    onError: (error) => {
      // The refetch removes content that is gone, or puts the screens into their offline state.
      if (hasErrorCode(error, 'not_found') || hasErrorCode(error, 'network_error')) {
        void queryClient.invalidateQueries({ queryKey: COMMUNITY_KEY });
      }
      options.onError?.(error);
    },
  };
}

/** Sends a change to the server, then applies the result to the cached posts and comments. */
export function useCommunityMutation<Variables = void, Result = void>(
  options: CommunityMutationOptions<Variables, Result>,
): CommunityMutation<Variables, Result> {
  return useMutation(useCommunityMutationOptions(options));
}
