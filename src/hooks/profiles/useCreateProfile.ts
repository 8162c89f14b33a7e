import type { UseMutationResult } from '@tanstack/react-query';

import { useDatabaseMutationOptions } from '@/hooks/useDatabaseMutation';
import { useExclusiveMutation } from '@/hooks/useExclusiveMutation';
import { useServices } from '@/hooks/useServices';
import { createProfile } from '@/services/database/profiles';
import type { Profile, ProfileInput } from '@/types/profile';

export function useCreateProfile(): UseMutationResult<Profile, Error, ProfileInput> {
  const { createUuid } = useServices();
  const options = useDatabaseMutationOptions((transaction, input: ProfileInput) =>
    createProfile(transaction, { ...input, id: createUuid(), createdAt: new Date().toISOString() }),
  );

  return useExclusiveMutation(options);
}
