import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { splitWeight, type BodyComponent } from '@/domain/measurements/splitWeight';
import { useUnitFormatter } from '@/hooks/useUnitFormatter';
import { BRAND_COLORS, RADIUS, SPACING } from '@/theme';
import type { Measurement } from '@/types/measurement';

const COMPONENT_LABELS: Record<BodyComponent, string> = {
  water: 'Water',
  fat: 'Fat',
  protein: 'Protein',
  other: 'Other',
};

interface CompositionBarProps {
  measurement: Measurement;
}

export const CompositionBar = ({ measurement }: CompositionBarProps): ReactElement | null => {
  const formatter = useUnitFormatter();
  const masses = splitWeight(measurement);
  if (masses.length === 0) return null;

  return (
    <>
      <View style={styles.bar}>
        {masses.map(({ component, massKg }) => (
          <View
            key={component}
            style={[
              styles.segment,
              { flex: massKg, backgroundColor: BRAND_COLORS.composition[component] },
            ]}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {masses.map(({ component, massKg }) => (
          <View key={component} accessible>
            <View style={styles.legendLabel}>
              <View
                style={[styles.dot, { backgroundColor: BRAND_COLORS.composition[component] }]}
              />
              <AppText variant="caption" color="textMuted">
                {COMPONENT_LABELS[component]}
              </AppText>
            </View>
            <AppText variant="label">{formatter.formatMetric('fatMassKg', massKg)}</AppText>
          </View>
        ))}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  bar: { height: 22, flexDirection: 'row', gap: 3 },
  segment: { borderRadius: 7 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  legendLabel: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  dot: { width: 8, height: 8, borderRadius: RADIUS.full },
});
