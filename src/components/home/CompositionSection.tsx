import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { FadeInView } from '@/components/common/FadeInView';
import { SectionHeader } from '@/components/common/SectionHeader';
import { MetricSheet } from '@/components/measurements/MetricSheet';
import { NoEstimateNotice } from '@/components/measurements/NoEstimateNotice';
import { BASE_INDEX_KEYS } from '@/constants/metrics';
import { getBand } from '@/domain/bodyComposition/getBand';
import { getDemographics } from '@/domain/bodyComposition/getDemographics';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsCompositionPending } from '@/hooks/weighIn/useIsCompositionPending';
import { SPACING } from '@/theme';
import type { Measurement, MetricKey } from '@/types/measurement';
import type { Profile } from '@/types/profile';

import { MetricTile } from './MetricTile';

const STAGGER_DELAY_MS = 30;

interface CompositionSectionProps {
  measurement: Measurement;
  profile: Profile;
}

/** The ten base indices as tiles. A tile fades in for each new measurement and for a late value. */
export const CompositionSection = ({
  measurement,
  profile,
}: CompositionSectionProps): ReactElement => {
  const navigation = useAppNavigation();
  const isCompositionPending = useIsCompositionPending();
  const [selectedKey, setSelectedKey] = useState<MetricKey | null>(null);
  const demographics = getDemographics(profile, measurement);

  function openDetails(): void {
    navigation.navigate('MeasurementDetail', {
      measurementId: measurement.id,
      initialSection: 'detailedIndices',
    });
  }

  return (
    <>
      <View style={styles.header}>
        <SectionHeader title="Body composition">
          <Button label="Details" variant="text" size="compact" onPress={openDetails} />
        </SectionHeader>
      </View>
      {isCompositionPending ? null : (
        <NoEstimateNotice measurement={measurement} profile={profile} />
      )}
      <View style={styles.grid}>
        {BASE_INDEX_KEYS.map((key, index) => (
          <FadeInView
            key={key}
            animationKey={`${measurement.id}:${measurement[key]}`}
            delayMs={index * STAGGER_DELAY_MS}
            style={styles.cell}
          >
            <MetricTile
              metricKey={key}
              value={measurement[key]}
              band={getBand(key, measurement, demographics)}
              onPress={() => setSelectedKey(key)}
            />
          </FadeInView>
        ))}
      </View>
      {selectedKey ? (
        <MetricSheet
          metricKey={selectedKey}
          measurement={measurement}
          profile={profile}
          onClose={() => setSelectedKey(null)}
        />
      ) : null}
    </>
  );
};

const styles = StyleSheet.create({
  // Offsets the padding of the button's touch target.
  header: { marginVertical: -SPACING.sm, marginRight: -SPACING.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexBasis: '40%', flexGrow: 1 },
});
