import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { IconTile } from '@/components/common/IconTile';
import { Quantity } from '@/components/common/Quantity';
import { Touchable } from '@/components/common/Touchable';
import { METRIC_ICONS } from '@/constants/metricIcons';
import { METRICS } from '@/constants/metrics';
import type { Band } from '@/domain/bodyComposition/getBand';
import { formatNormalRange } from '@/domain/measurements/formatNormalRange';
import { useUnitFormatter } from '@/hooks/useUnitFormatter';
import { SPACING } from '@/theme';
import type { MetricKey } from '@/types/measurement';

import { BAND_LABELS } from './bandLabels';
import { MetricRange } from './MetricRange';

export const NO_CHANGE_TEXT = 'No change';

interface MetricRowProps {
  metricKey: MetricKey;
  value: number | null;
  band: Band | null;
  /** The change from the previous measurement, or null if either lacks the metric. */
  changeText: string | null;
  onPress: () => void;
}

export const MetricRow = ({
  metricKey,
  value,
  band,
  changeText,
  onPress,
}: MetricRowProps): ReactElement => {
  const formatter = useUnitFormatter();
  const { label } = METRICS[metricKey];
  const labelParts = [
    label,
    value === null ? 'no value' : formatter.formatMetric(metricKey, value),
    band && BAND_LABELS[band.level],
    changeText === null || changeText === NO_CHANGE_TEXT ? changeText : `change ${changeText}`,
    band && `normal range ${formatNormalRange(metricKey, band.range, formatter)}`,
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.summary}>
        <IconTile icon={METRIC_ICONS[metricKey]} />
        <View style={styles.name}>
          <AppText variant="bodyStrong">{label}</AppText>
          {changeText ? (
            <AppText variant="caption" color="textMuted">
              {changeText}
            </AppText>
          ) : null}
        </View>
        <View style={styles.result}>
          <Quantity
            parts={formatter.getQuantityParts(metricKey, value)}
            variant="section"
            color={value === null ? 'textMuted' : 'text'}
          />
          {band ? <Badge label={BAND_LABELS[band.level]} tone={band.level} /> : null}
        </View>
      </View>
      {band ? <MetricRange metricKey={metricKey} value={value} band={band} /> : null}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { gap: 6, paddingVertical: 10 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  name: { maxWidth: '52%' },
  // Wraps the badge below the value on a narrow screen.
  result: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
});
