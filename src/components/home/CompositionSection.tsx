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
import { DIMMED_OPACITY } from './WeighInDimmer';

const STAGGER_DELAY_MS = 40;
const COLUMN_COUNT = 2;
const TILE_ROWS = Array.from({ length: BASE_INDEX_KEYS.length / COLUMN_COUNT }, (_, rowIndex) =>
  BASE_INDEX_KEYS.slice(rowIndex * COLUMN_COUNT, (rowIndex + 1) * COLUMN_COUNT),
);

interface CompositionSectionProps {
  measurement: Measurement;
  profile: Profile;
}

/** The ten base indices as tiles. They fade in for each new measurement and for a late impedance. */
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
        {TILE_ROWS.map((keys, rowIndex) => (
          <FadeInView
            key={rowIndex}
            animationKey={`${measurement.id}:${measurement.impedanceOhm}`}
            delayMs={rowIndex * STAGGER_DELAY_MS}
            initialOpacity={DIMMED_OPACITY}
            offsetY={SPACING.xs}
            style={styles.row}
          >
            {keys.map((key) => (
              <MetricTile
                key={key}
                metricKey={key}
                value={measurement[key]}
                band={getBand(key, measurement, demographics)}
                onPress={() => setSelectedKey(key)}
              />
            ))}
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
  grid: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
});
