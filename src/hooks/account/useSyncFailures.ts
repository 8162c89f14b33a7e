import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { listFailedMeasurements, listFailedRows } from '@/services/database/failedRows';
import { MEASUREMENTS_TABLE, OUTBOX_TABLE } from '@/services/database/tableNames';
import type { Measurement } from '@/types/measurement';

const MAX_LISTED_MEASUREMENT_COUNT = 5;

interface SyncFailures {
  latestErrorCode: string | null;
  measurements: Measurement[];
}

export function useSyncFailures(): UseQueryResult<SyncFailures> {
  return useDatabaseQuery({
    queryKey: ['syncFailures'],
    tableNames: [OUTBOX_TABLE, MEASUREMENTS_TABLE],
    read: async (reader) => {
      const [latestRow] = await listFailedRows(reader);
      return {
        latestErrorCode: latestRow?.errorCode ?? null,
        measurements: await listFailedMeasurements(reader, MAX_LISTED_MEASUREMENT_COUNT),
      };
    },
  });
}
