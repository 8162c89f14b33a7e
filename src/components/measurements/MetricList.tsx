import { useDeferredValue, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ListGroup } from '@/components/common/ListGroup';
import { SectionHeader } from '@/components/common/SectionHeader';
import { getBand } from '@/domain/bodyComposition/getBand';
import { getDemographics } from '@/domain/bodyComposition/getDemographics';
import type { MeasurementComparison } from '@/hooks/measurements/useMeasurementComparison';
import { useTimePhrases } from '@/hooks/measurements/useTimePhrases';
import { useUnitFormatter } from '@/hooks/useUnitFormatter';
import type { MetricKey } from '@/types/measurement';
import type { Profile } from '@/types/profile';

import { MetricRow, NO_CHANGE_TEXT } from './MetricRow';
import { MetricSheet } from './MetricSheet';

interface MetricListProps extends MeasurementComparison {
  title: string;
  metricKeys: readonly MetricKey[];
  /** The other rows follow in a later render. */
  initialRowCount: number;
  profile: Profile;
}

export const MetricList = ({
  title,
  metricKeys,
  initialRowCount,
  measurement,
  previousMeasurement,
  profile,
}: MetricListProps): ReactElement => {
  const formatter = useUnitFormatter();
  const timePhrases = useTimePhrases();
  const [selectedKey, setSelectedKey] = useState<MetricKey | null>(null);
  const rowCount = useDeferredValue(metricKeys.length, initialRowCount);
  const demographics = getDemographics(profile, measurement);

  function formatChange(key: MetricKey): string | null {
    const value = measurement[key];
    const previousValue = previousMeasurement?.[key] ?? null;
    if (value === null || previousValue === null) return null;
    // A zero has no sign, so "0 years" would read as the value of the index.
    const isUnchangedIndex =
      key !== 'weightKg' && formatter.calculateChange(key, previousValue, value) === 0;
    return isUnchangedIndex ? NO_CHANGE_TEXT : formatter.formatChange(key, previousValue, value);
  }

  return (
    <>
      <View>
        <SectionHeader title={title} />
        {previousMeasurement ? (
          <AppText variant="caption" color="textMuted">
            Changes {timePhrases.formatSince(previousMeasurement, measurement)}
          </AppText>
        ) : null}
      </View>
      <ListGroup>
        {metricKeys.slice(0, rowCount).map((key) => (
          <MetricRow
            key={key}
            metricKey={key}
            value={measurement[key]}
            band={getBand(key, measurement, demographics)}
            changeText={formatChange(key)}
            onPress={() => setSelectedKey(key)}
          />
        ))}
      </ListGroup>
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
