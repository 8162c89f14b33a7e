import {
  useMutation,
  useQueryClient,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useId } from 'react';

/**
 * Ignores `mutate` while a call is pending: a second tap can arrive before the next render. With
 * `options.mutationKey`, pending calls of other components with that key count too.
 */
export function useExclusiveMutation<Result, Variables>(
  options: UseMutationOptions<Result, Error, Variables>,
): UseMutationResult<Result, Error, Variables> {
  const queryClient = useQueryClient();
  const instanceId = useId();
  const mutationKey = options.mutationKey ?? [instanceId];
  const mutation = useMutation({ ...options, mutationKey });

  return {
    ...mutation,
    mutate: (...parameters) => {
      if (queryClient.isMutating({ mutationKey }) === 0) mutation.mutate(...parameters);
    },
  };
}
