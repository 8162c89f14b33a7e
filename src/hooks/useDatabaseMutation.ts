import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Transaction } from '@/services/database/Database';
import { showErrorToast } from '@/store/toastStore';

import { useSession } from './useSession';

export const SAVE_FAILED_MESSAGE = 'That couldn’t be saved. Please try again.';

/** Runs `write` in one transaction on the account's database, and shows a toast if it fails. */
export function useDatabaseMutation<Variables = void, Result = void>(
  write: (transaction: Transaction, variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const { database } = useSession();

  return useMutation({
    mutationFn: (variables: Variables) =>
      database.write((transaction) => write(transaction, variables)),
    onError: () => showErrorToast(SAVE_FAILED_MESSAGE),
  });
}
