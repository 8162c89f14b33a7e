import UserPen from 'lucide-react-native/icons/user-pen';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { SyncFailureNotice } from '@/components/measurements/SyncFailureNotice';
import { formatRelativeDay } from '@/domain/time/dateFormatting';
import { toWallClockDate } from '@/domain/time/localTime';
import { useSyncFailures } from '@/hooks/account/useSyncFailures';
import { useProfiles } from '@/hooks/profiles/useProfiles';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useUnitFormatter } from '@/hooks/useUnitFormatter';
import { retryAllFailedRows } from '@/services/database/failedRows';

/** Explains the latest refusal, retries all of them, and links to the rows that can be corrected. */
export const FailedChanges = (): ReactElement => {
  const { navigate } = useAppNavigation();
  const { formatWeight } = useUnitFormatter();
  const { latestErrorCode = null, measurements = [] } = useSyncFailures().data ?? {};
  const profiles = useProfiles().filter(({ syncState }) => syncState === 'failed');
  const retry = useDatabaseMutation(retryAllFailedRows);

  return (
    <>
      {profiles.length + measurements.length > 0 ? (
        <ListGroup title="Not synced">
          {profiles.map(({ id, name }) => (
            <ListRow
              key={id}
              icon={UserPen}
              title={`${name}’s profile`}
              onPress={() => navigate('ProfileEdit', { profileId: id })}
            />
          ))}
          {measurements.map((measurement) => (
            <ListRow
              key={measurement.id}
              icon={Weight}
              title={formatWeight(measurement.weightKg)}
              value={formatRelativeDay(toWallClockDate(measurement), new Date())}
              onPress={() => navigate('MeasurementDetail', { measurementId: measurement.id })}
            />
          ))}
        </ListGroup>
      ) : null}
      <SyncFailureNotice syncError={latestErrorCode} onRetry={() => retry.mutate()} />
    </>
  );
};
