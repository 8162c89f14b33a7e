import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';

import type { Transaction } from '@/services/database/Database';
import { showErrorToast } from '@/store/toastStore';

import { useSession } from './useSession';

export const SAVE_FAILED_MESSAGE = 'That couldn’t be saved. Please try again.';

type WriteFunction<Variables, Result> = (
  transaction: Transaction,
  variables: Variables,
) => Promise<Result>;

export function useDatabaseMutationOptions<Variables, Result>(
  write: WriteFunction<Variables, Result>,
): UseMutationOptions<Result, Error, Variables> {
  const { database } = useSession();

  return {
    mutationFn: (variables) => database.write((transaction) => write(transaction, variables)),
    onError: () => showErrorToast(SAVE_FAILED_MESSAGE),
  };
}

/** Runs `write` in one transaction on the account's database, and shows a toast if it fails. */
export function useDatabaseMutation<Variables = void, Result = void>(
  write: WriteFunction<Variables, Result>,
): UseMutationResult<Result, Error, Variables> {
  return useMutation(useDatabaseMutationOptions(write));
}
