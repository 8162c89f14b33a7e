import type { ReactElement } from 'react';

import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { retryFailedRow } from '@/services/database/outbox';
import { MEASUREMENTS_TABLE } from '@/services/database/tableNames';
import type { Measurement } from '@/types/measurement';
import type { WithSyncState } from '@/types/sync';

import { SyncFailureNotice } from './SyncFailureNotice';

interface MeasurementSyncNoticeProps {
  measurement: WithSyncState<Measurement>;
}

/** Renders nothing unless the server refused `measurement`. */
export const MeasurementSyncNotice = ({
  measurement,
}: MeasurementSyncNoticeProps): ReactElement | null => {
  const retry = useDatabaseMutation((transaction) =>
    retryFailedRow(transaction, MEASUREMENTS_TABLE, measurement.id),
  );
  if (measurement.syncState !== 'failed') return null;
  return <SyncFailureNotice syncError={measurement.syncError} onRetry={() => retry.mutate()} />;
};
