import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';

import { DIAL_CARD_HEIGHT } from '@/components/brand/DialCard';
import { Badge } from '@/components/common/Badge';
import { Skeleton } from '@/components/common/Skeleton';
import { SyncBadge } from '@/components/common/SyncBadge';
import { Touchable } from '@/components/common/Touchable';
import { TrendBadge } from '@/components/stats/TrendBadge';
import type { MeasurementComparison } from '@/hooks/measurements/useMeasurementComparison';
import { useTimePhrases } from '@/hooks/measurements/useTimePhrases';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { selectIsWeighInActive, useWeighInStore } from '@/store/weighInStore';
import { RADIUS } from '@/theme';

import { DialFace } from './DialFace';
import { LiveDial } from './LiveDial';
import { WeightChangeBadge } from './WeightChangeBadge';

interface WeightDialProps {
  /** Null if the selected profile has no measurement. */
  comparison: MeasurementComparison | null;
  isLoading: boolean;
}

/** Shows the weigh-in in progress, or else the latest measurement. */
export const WeightDial = ({ comparison, isLoading }: WeightDialProps): ReactElement => {
  const navigation = useAppNavigation();
  const timePhrases = useTimePhrases();
  const isWeighInActive = useWeighInStore(selectIsWeighInActive);

  if (isWeighInActive) return <LiveDial />;
  if (isLoading) return <Skeleton height={DIAL_CARD_HEIGHT} borderRadius={RADIUS.sheet} />;
  if (comparison === null) {
    return (
      <DialFace
        weightKg={null}
        caption="Ready when you are"
        chips={<Badge label="Bare feet work best" tone="onBrand" icon={Footprints} />}
      />
    );
  }

  const { measurement, previousMeasurement } = comparison;
  return (
    <Touchable
      accessibilityHint="Opens this measurement"
      onPress={() => navigation.navigate('MeasurementDetail', { measurementId: measurement.id })}
    >
      <DialFace
        weightKg={measurement.weightKg}
        caption={timePhrases.formatRelativeTime(measurement)}
        badge={<SyncBadge syncState={measurement.syncState} />}
        chips={
          <>
            {previousMeasurement ? (
              <WeightChangeBadge
                previousWeightKg={previousMeasurement.weightKg}
                weightKg={measurement.weightKg}
              />
            ) : null}
            <TrendBadge />
          </>
        }
      />
    </Touchable>
  );
};
