import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Quantity } from '@/components/common/Quantity';
import { Touchable } from '@/components/common/Touchable';
import { BandBar } from '@/components/measurements/BandBar';
import { BAND_LABELS } from '@/components/measurements/bandLabels';
import { METRIC_ICONS } from '@/constants/metricIcons';
import { METRICS } from '@/constants/metrics';
import type { Band } from '@/domain/bodyComposition/getBand';
import { useUnitFormatter } from '@/hooks/useUnitFormatter';
import { SPACING, useTheme } from '@/theme';
import type { MetricKey } from '@/types/measurement';

/** In a narrower window, a long label wraps and misaligns the values of its row. */
const MIN_FULL_LABEL_WIDTH = 360;
const NARROW_LABELS: Partial<Record<MetricKey, string>> = { subcutaneousFatPct: 'Subcut. fat' };

interface MetricTileProps {
  metricKey: MetricKey;
  value: number | null;
  band: Band | null;
  onPress: () => void;
}

const TileHeading = memo(function TileHeading({
  metricKey,
}: Pick<MetricTileProps, 'metricKey'>): ReactElement {
  const { colors } = useTheme();
  const Icon = METRIC_ICONS[metricKey];
  const { width, fontScale } = useWindowDimensions();
  const narrowLabel = width < MIN_FULL_LABEL_WIDTH * fontScale ? NARROW_LABELS[metricKey] : null;

  return (
    <View style={styles.heading}>
      <Icon size={15} color={colors.textMuted} />
      <AppText variant="caption" color="textMuted" style={styles.label}>
        {narrowLabel ?? METRICS[metricKey].label}
      </AppText>
    </View>
  );
});

export const MetricTile = ({ metricKey, value, band, onPress }: MetricTileProps): ReactElement => {
  const formatter = useUnitFormatter();
  const { label } = METRICS[metricKey];
  const valueText = value === null ? 'no value' : formatter.formatMetric(metricKey, value);
  const labelParts = band ? [label, valueText, BAND_LABELS[band.level]] : [label, valueText];

  return (
    <Touchable
      testID="metric-tile"
      aria-label={labelParts.join(', ')}
      onPress={onPress}
      style={styles.button}
    >
      <Card hasPadding={false} style={styles.card}>
        <TileHeading metricKey={metricKey} />
        <View style={styles.result}>
          <Quantity
            parts={formatter.getQuantityParts(metricKey, value)}
            color={value === null ? 'textMuted' : 'text'}
          />
          {band ? (
            <AppText variant="badge" color={band.level}>
              {BAND_LABELS[band.level]}
            </AppText>
          ) : null}
        </View>
        <BandBar value={value} band={band} />
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: { flex: 1 },
  card: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: 2,
    paddingVertical: SPACING.md,
    paddingHorizontal: 10,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flex: 1 },
  result: {
    minHeight: 33,
    flexGrow: 1,
    alignContent: 'flex-start',
    marginTop: 2,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
});
