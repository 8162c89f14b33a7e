import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { listProfileSummaries, type ProfileSummary } from '@/services/database/profiles';
import { MEASUREMENTS_TABLE, PROFILES_TABLE } from '@/services/database/tableNames';

export function useFamilyMembers(): UseQueryResult<ProfileSummary[]> {
  return useDatabaseQuery({
    queryKey: ['familyMembers'],
    tableNames: [PROFILES_TABLE, MEASUREMENTS_TABLE],
    read: listProfileSummaries,
  });
}
