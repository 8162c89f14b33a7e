import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { Quantity } from '@/components/common/Quantity';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/overlay/Sheet';
import { METRIC_EXPLANATIONS } from '@/constants/metricExplanations';
import { METRIC_BASIS_LABELS, METRICS } from '@/constants/metrics';
import { calculateDailyEnergyKcal } from '@/domain/bodyComposition/energy';
import { getBand } from '@/domain/bodyComposition/getBand';
import { getDemographics } from '@/domain/bodyComposition/getDemographics';
import { formatNormalRange } from '@/domain/measurements/formatNormalRange';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useUnitFormatter } from '@/hooks/useUnitFormatter';
import { SPACING } from '@/theme';
import type { Measurement, MetricKey } from '@/types/measurement';
import type { ActivityLevel, Profile } from '@/types/profile';

import { BAND_LABELS } from './bandLabels';
import { MetricRange } from './MetricRange';

const ACTIVITY_PHRASES: Record<ActivityLevel, string> = {
  low: 'if you mostly sit',
  normal: 'if you’re active a few times a week',
  athlete: 'if you train hard most days',
};

/** An import calculates these, and takes every other value from the file. */
const IMPORT_CALCULATED_KEYS: readonly MetricKey[] = ['bmi', 'leanMassKg'];

interface MetricSheetProps {
  metricKey: MetricKey;
  measurement: Measurement;
  profile: Profile;
  onClose: () => void;
}

/** Explains one value of `measurement`: its meaning, its method and its normal range. */
export const MetricSheet = ({
  metricKey,
  measurement,
  profile,
  onClose,
}: MetricSheetProps): ReactElement => {
  const navigation = useAppNavigation();
  const formatter = useUnitFormatter();
  const { label, basis } = METRICS[metricKey];
  const { description, method, bandSource } = METRIC_EXPLANATIONS[metricKey];
  const value = measurement[metricKey];
  // With an impedance, the values are Kinscale's own estimates.
  const isImportedValue =
    measurement.source === 'import' &&
    measurement.impedanceOhm === null &&
    value !== null &&
    !IMPORT_CALCULATED_KEYS.includes(metricKey);
  const band = getBand(metricKey, measurement, getDemographics(profile, measurement));
  const rangeText = band && formatNormalRange(metricKey, band.range, formatter);
  const dailyEnergyKcal =
    metricKey === 'bmrKcal' && value !== null
      ? calculateDailyEnergyKcal(value, profile.activity)
      : null;

  function openSources(): void {
    onClose();
    navigation.navigate('Sources');
  }

  return (
    <Sheet
      title={label}
      subtitle={METRIC_BASIS_LABELS[basis]}
      isVisible
      onClose={onClose}
      footer={<Button label="Done" variant="secondary" onPress={onClose} />}
    >
      {value === null ? null : (
        <Card style={styles.card}>
          <View style={styles.result}>
            <Quantity parts={formatter.getQuantityParts(metricKey, value)} variant="title" />
            {band ? <Badge label={BAND_LABELS[band.level]} tone={band.level} /> : null}
          </View>
          {band ? <MetricRange metricKey={metricKey} value={value} band={band} /> : null}
        </Card>
      )}
      <AppText color="textSecondary">{description}</AppText>
      {dailyEnergyKcal === null ? null : (
        <Notice
          icon={Flame}
          title={`Daily energy need: about ${formatter.formatMetric('bmrKcal', dailyEnergyKcal)}`}
          message={`What keeps your weight steady ${ACTIVITY_PHRASES[profile.activity]}.`}
        />
      )}
      <ListGroup>
        <ListRow
          title="How it’s worked out"
          subtitle={isImportedValue ? 'From the file that you imported.' : method}
        />
        <ListRow
          title={rangeText ? `Normal range: ${rangeText}` : 'Normal range'}
          subtitle={bandSource}
        />
        <ListRow title="Sources" onPress={openSources} />
      </ListGroup>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  result: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
