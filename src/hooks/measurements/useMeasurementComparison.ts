import type { QueryClient, UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { SqlReader } from '@/services/database/Database';
import {
  getLatestMeasurement,
  getMeasurement,
  getPreviousMeasurement,
} from '@/services/database/measurementQueries';
import { MEASUREMENTS_TABLE, PROFILES_TABLE } from '@/services/database/tableNames';
import type { Measurement } from '@/types/measurement';
import type { WithSyncState } from '@/types/sync';

const TABLE_NAMES = [MEASUREMENTS_TABLE, PROFILES_TABLE];
const LATEST_COMPARISON_KEY = 'latestComparison';

export interface MeasurementComparison {
  measurement: WithSyncState<Measurement>;
  /** Null for the first measurement of a profile. */
  previousMeasurement: Measurement | null;
}

async function readComparison(
  reader: SqlReader,
  measurement: WithSyncState<Measurement> | null,
): Promise<MeasurementComparison | null> {
  if (measurement === null) return null;
  return { measurement, previousMeasurement: await getPreviousMeasurement(reader, measurement) };
}

/** The data is null if the measurement or its profile was deleted. */
export function useMeasurementComparison(
  measurementId: string,
): UseQueryResult<MeasurementComparison | null> {
  return useDatabaseQuery({
    queryKey: ['measurementComparison', measurementId],
    tableNames: TABLE_NAMES,
    read: async (reader) => readComparison(reader, await getMeasurement(reader, measurementId)),
  });
}

/** The data is null if the profile has no measurement. */
export function useLatestComparison(
  profileId: string,
): UseQueryResult<MeasurementComparison | null> {
  return useDatabaseQuery({
    queryKey: [LATEST_COMPARISON_KEY, profileId],
    tableNames: TABLE_NAMES,
    read: async (reader) => readComparison(reader, await getLatestMeasurement(reader, profileId)),
  });
}

/** Shows the committed `measurement` before its refetch ends, if it is the profile's latest. */
export function updateLatestComparison(queryClient: QueryClient, measurement: Measurement): void {
  queryClient.setQueryData<MeasurementComparison | null>(
    [LATEST_COMPARISON_KEY, measurement.profileId],
    (comparison) => {
      if (!comparison || comparison.measurement.takenAt >= measurement.takenAt) return undefined;
      return {
        measurement: { ...measurement, syncState: 'pending', syncError: null },
        previousMeasurement: comparison.measurement,
      };
    },
  );
}
