import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId, useState } from 'react';

import {
  assignPeople,
  getTargetId,
  type Assignment,
  type TargetId,
} from '@/domain/importExport/assignPeople';
import type { FilePerson } from '@/domain/importExport/prepareHistory';
import type { PlanSummary } from '@/domain/importExport/summarizePlan';
import { MAX_PROFILE_COUNT } from '@/domain/profiles/profileLimits';
import { useProfiles, useSelectedProfile } from '@/hooks/profiles/useProfiles';
import { useSession } from '@/hooks/useSession';
import { previewImport } from '@/services/importExport/importHistory';

export interface ImportPreviewState {
  assignments: Assignment[];
  chooseTarget(personKey: string, targetId: TargetId): void;
  summaryQuery: UseQueryResult<PlanSummary>;
  /** Of `summaryQuery`, from 0 to 1. Null unless the calculation is long and still running. */
  summaryProgress: number | null;
}

/** `people` must not change while the calling component is mounted. */
export function useImportPreview(people: readonly FilePerson[]): ImportPreviewState {
  const { database } = useSession();
  const previewId = useId();
  const profiles = useProfiles();
  // Read once: a weigh-in selects its profile, which must not redirect the import.
  const [selectedProfile] = useState(useSelectedProfile());
  const [targetIdsByPersonKey, setTargetIdsByPersonKey] = useState<Record<string, TargetId>>({});
  const [summaryProgress, setSummaryProgress] = useState<number | null>(null);

  const assignments = assignPeople(people, {
    profiles,
    selectedProfile,
    maxProfileCount: MAX_PROFILE_COUNT,
    targetIdsByPersonKey,
  });
  const summaryQuery = useQuery({
    queryKey: ['importPreview', previewId, assignments.map(({ target }) => getTargetId(target))],
    queryFn: () =>
      previewImport(database, assignments, setSummaryProgress).finally(() =>
        setSummaryProgress(null),
      ),
    gcTime: 0,
  });

  return {
    assignments,
    chooseTarget: (personKey, targetId) =>
      setTargetIdsByPersonKey((targetIds) => ({ ...targetIds, [personKey]: targetId })),
    summaryQuery,
    summaryProgress,
  };
}
