import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { MeasurementLoader } from '@/components/measurements/MeasurementLoader';
import { MeasurementMenu } from '@/components/measurements/MeasurementMenu';
import { MeasurementSummary } from '@/components/measurements/MeasurementSummary';
import { MeasurementSyncNotice } from '@/components/measurements/MeasurementSyncNotice';
import { MetricList } from '@/components/measurements/MetricList';
import { NoEstimateNotice } from '@/components/measurements/NoEstimateNotice';
import { BASE_INDEX_KEYS, DETAILED_INDEX_KEYS } from '@/constants/metrics';
import { useTimePhrases } from '@/hooks/measurements/useTimePhrases';
import type { StackScreenProps } from '@/types/navigation';

const BASE_SECTION = {
  title: 'Weight and body indices',
  metricKeys: ['weightKg', ...BASE_INDEX_KEYS],
} as const;
const DETAILED_SECTION = { title: 'Detailed indices', metricKeys: DETAILED_INDEX_KEYS };
/** Fills the screen of a large phone below the summary. */
const INITIAL_ROW_COUNT = 6;

export const MeasurementDetailScreen = ({
  route,
}: StackScreenProps<'MeasurementDetail'>): ReactElement => {
  const { measurementId, initialSection } = route.params;
  const timePhrases = useTimePhrases();
  const sections =
    initialSection === 'detailedIndices'
      ? [DETAILED_SECTION, BASE_SECTION]
      : [BASE_SECTION, DETAILED_SECTION];

  return (
    <MeasurementLoader measurementId={measurementId}>
      {({ measurement, previousMeasurement }, profile) => (
        <Screen
          header={
            <ScreenHeader title={timePhrases.formatAbsoluteTime(measurement)}>
              <MeasurementMenu measurement={measurement} />
            </ScreenHeader>
          }
        >
          <MeasurementSyncNotice measurement={measurement} />
          <MeasurementSummary measurement={measurement} profile={profile} />
          <NoEstimateNotice measurement={measurement} profile={profile} />
          {sections.map((section, index) => (
            <MetricList
              key={section.title}
              {...section}
              initialRowCount={index === 0 ? INITIAL_ROW_COUNT : 0}
              measurement={measurement}
              previousMeasurement={previousMeasurement}
              profile={profile}
            />
          ))}
          <AppText variant="caption" color="textMuted">
            Tap a result to see what it means. Body composition is an estimate, so the trend matters
            more than one value.
          </AppText>
        </Screen>
      )}
    </MeasurementLoader>
  );
};
