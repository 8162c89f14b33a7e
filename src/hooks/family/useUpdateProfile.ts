import type { UseMutationResult } from '@tanstack/react-query';

import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { updateProfile } from '@/services/database/profiles';
import { getChangedFields } from '@/services/database/syncedTables';
import { PROFILES_TABLE } from '@/services/database/tableNames';
import type { Profile, ProfileInput } from '@/types/profile';

/** Writes only the fields that differ from `initialProfile`, which keeps another phone's edits. */
export function useUpdateProfile(
  initialProfile: Profile,
): UseMutationResult<void, Error, ProfileInput> {
  return useDatabaseMutation((transaction, input: ProfileInput) => {
    const changes = getChangedFields(PROFILES_TABLE, initialProfile, input);
    return updateProfile(transaction, initialProfile.id, changes);
  });
}
