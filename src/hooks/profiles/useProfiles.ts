import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { getJsonValue, setJsonValue } from '@/services/database/keyValues';
import { listProfiles } from '@/services/database/profiles';
import { PROFILES_TABLE } from '@/services/database/tableNames';
import type { Profile } from '@/types/profile';
import type { WithSyncState } from '@/types/sync';

const SELECTED_PROFILE_ID_KEY = 'selectedProfileId';

export function useProfilesQuery(): UseQueryResult<WithSyncState<Profile>[]> {
  return useDatabaseQuery({
    queryKey: ['profiles'],
    tableNames: [PROFILES_TABLE],
    read: listProfiles,
  });
}

export function useSelectedProfileIdQuery(): UseQueryResult<string | null> {
  return useDatabaseQuery({
    queryKey: [SELECTED_PROFILE_ID_KEY],
    tableNames: [],
    read: (reader) => getJsonValue<string>(reader, SELECTED_PROFILE_ID_KEY),
  });
}

/** Returns the owner first. The navigator loads the profiles before it mounts any screen. */
export function useProfiles(): WithSyncState<Profile>[] {
  return useProfilesQuery().data ?? [];
}

function getOwner([owner]: Profile[]): Profile {
  if (owner === undefined) throw new Error('The account must have at least one profile');
  return owner;
}

/** Must not be called before Profile Setup is complete. */
export function useOwnerProfile(): Profile {
  return getOwner(useProfiles());
}

/** Falls back to the owner when no profile is selected or the selected one was deleted. */
export function useSelectedProfile(): Profile {
  const selectedProfileId = useSelectedProfileIdQuery().data;
  const profiles = useProfiles();
  return profiles.find((profile) => profile.id === selectedProfileId) ?? getOwner(profiles);
}

/** Returns a stable function that selects a profile at once and stores the selection. */
export function useSelectProfile(): (profileId: string) => void {
  const queryClient = useQueryClient();
  const { mutate: storeSelection } = useDatabaseMutation((transaction, profileId: string) =>
    setJsonValue(transaction, SELECTED_PROFILE_ID_KEY, profileId),
  );

  return useCallback(
    (profileId) => {
      if (queryClient.getQueryData([SELECTED_PROFILE_ID_KEY]) === profileId) return;
      queryClient.setQueryData([SELECTED_PROFILE_ID_KEY], profileId);
      storeSelection(profileId);
    },
    [queryClient, storeSelection],
  );
}
