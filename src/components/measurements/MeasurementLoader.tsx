import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { ErrorCard } from '@/components/common/ErrorCard';
import { Skeleton } from '@/components/common/Skeleton';
import { StateCard } from '@/components/common/StateCard';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import {
  useMeasurementComparison,
  type MeasurementComparison,
} from '@/hooks/measurements/useMeasurementComparison';
import { useProfiles } from '@/hooks/profiles/useProfiles';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { RADIUS } from '@/theme';
import type { Profile } from '@/types/profile';

interface MeasurementLoaderProps {
  measurementId: string;
  children: (comparison: MeasurementComparison, profile: Profile) => ReactElement;
}

/** Renders the screen that `children` returns, or else a loading, error or deleted screen. */
export const MeasurementLoader = ({
  measurementId,
  children,
}: MeasurementLoaderProps): ReactElement => {
  const navigation = useAppNavigation();
  const query = useMeasurementComparison(measurementId);
  const profile = useProfiles().find(({ id }) => id === query.data?.measurement.profileId);
  if (query.data && profile) return children(query.data, profile);

  return (
    <Screen header={<ScreenHeader title="Measurement" />}>
      {query.isPending ? (
        <>
          <Skeleton height={236} borderRadius={RADIUS.card} />
          <Skeleton height={440} borderRadius={RADIUS.card} />
        </>
      ) : null}
      {query.isError ? <ErrorCard onRetry={() => void query.refetch()} /> : null}
      {query.isSuccess ? (
        <StateCard
          icon={SearchX}
          tone="neutral"
          title="This measurement is gone"
          message="It was deleted, perhaps on another phone."
        >
          <Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />
        </StateCard>
      ) : null}
    </Screen>
  );
};
