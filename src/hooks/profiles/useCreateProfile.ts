import type { UseMutationResult } from '@tanstack/react-query';

import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useServices } from '@/hooks/useServices';
import { createProfile } from '@/services/database/profiles';
import type { Profile, ProfileInput } from '@/types/profile';

export function useCreateProfile(): UseMutationResult<Profile, Error, ProfileInput> {
  const { createUuid } = useServices();

  return useDatabaseMutation((transaction, input: ProfileInput) =>
    createProfile(transaction, { ...input, id: createUuid(), createdAt: new Date().toISOString() }),
  );
}
