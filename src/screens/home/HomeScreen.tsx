import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import { ErrorCard } from '@/components/common/ErrorCard';
import { GoalProgressCard } from '@/components/goals/GoalProgressCard';
import { CompositionSection } from '@/components/home/CompositionSection';
import { FirstMeasurementCard } from '@/components/home/FirstMeasurementCard';
import { HomeHeader } from '@/components/home/HomeHeader';
import { HomeSkeleton } from '@/components/home/HomeSkeleton';
import { WeighInDimmer } from '@/components/home/WeighInDimmer';
import { WeightDial } from '@/components/home/WeightDial';
import { OfflineBanner } from '@/components/layout/OfflineBanner';
import { Screen } from '@/components/layout/Screen';
import { MeasurementSyncNotice } from '@/components/measurements/MeasurementSyncNotice';
import { OfferedReadingCard } from '@/components/weighIn/OfferedReadingCard';
import { UnassignedReadingsCard } from '@/components/weighIn/UnassignedReadingsCard';
import { useLatestComparison } from '@/hooks/measurements/useMeasurementComparison';
import { useSelectedProfile } from '@/hooks/profiles/useProfiles';
import { useScrollToTopOnWeighIn } from '@/hooks/weighIn/useScrollToTopOnWeighIn';

export const HomeScreen = (): ReactElement => {
  const profile = useSelectedProfile();
  const { data: comparison, isPending, isError, refetch } = useLatestComparison(profile.id);
  const measurement = comparison?.measurement;
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);
  useScrollToTopOnWeighIn(scrollViewRef);

  return (
    <Screen header={<HomeHeader />} scrollViewRef={scrollViewRef}>
      <WeightDial comparison={comparison} hasReadFailed={isError} />
      <OfferedReadingCard />
      <UnassignedReadingsCard />
      <OfflineBanner />
      <WeighInDimmer>
        {isError ? <ErrorCard onRetry={() => void refetch()} /> : null}
        {comparison === null ? <FirstMeasurementCard /> : null}
        {measurement ? <MeasurementSyncNotice measurement={measurement} /> : null}
        {isPending ? <HomeSkeleton /> : <GoalProgressCard />}
        {measurement ? <CompositionSection measurement={measurement} profile={profile} /> : null}
      </WeighInDimmer>
    </Screen>
  );
};
