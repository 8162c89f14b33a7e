import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import type { Band } from '@/domain/bodyComposition/getBand';
import { listLimits } from '@/domain/measurements/bandScale';
import { useUnitFormatter } from '@/hooks/useUnitFormatter';
import type { MetricKey } from '@/types/measurement';

import { BandBar } from './BandBar';

interface MetricRangeProps {
  metricKey: MetricKey;
  value: number | null;
  band: Band;
}

/** A band bar with the limits of the normal range below its gaps. */
export const MetricRange = ({ metricKey, value, band }: MetricRangeProps): ReactElement => {
  const formatter = useUnitFormatter();

  return (
    <View>
      <BandBar value={value} band={band} />
      <View style={styles.limits}>
        <View style={styles.halfSegment} />
        {listLimits(band.range).map((limit) => (
          <AppText key={limit} variant="tiny" color="textMuted" align="center" style={styles.limit}>
            {formatter.formatMetric(metricKey, limit)}
          </AppText>
        ))}
        <View style={styles.halfSegment} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  limits: { flexDirection: 'row', marginTop: 2 },
  halfSegment: { flex: 1 },
  limit: { flex: 2 },
});
