import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';

import { DialCard } from '@/components/brand/DialCard';
import { Badge } from '@/components/common/Badge';
import { SyncBadge } from '@/components/common/SyncBadge';
import { Touchable } from '@/components/common/Touchable';
import { TrendBadge } from '@/components/stats/TrendBadge';
import type { MeasurementComparison } from '@/hooks/measurements/useMeasurementComparison';
import { useTimePhrases } from '@/hooks/measurements/useTimePhrases';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { selectIsWeighInActive, useWeighInStore } from '@/store/weighInStore';

import { DialFace } from './DialFace';
import { LiveDial } from './LiveDial';
import { WeightChangeBadge } from './WeightChangeBadge';

interface WeightDialProps {
  /** Null if the selected profile has no measurement, and undefined until that is known. */
  comparison: MeasurementComparison | null | undefined;
  /** Hides the dial, except during a weigh-in. */
  hasReadFailed: boolean;
}

/** Shows the weigh-in in progress, or else the latest measurement. */
export const WeightDial = ({ comparison, hasReadFailed }: WeightDialProps): ReactElement | null => {
  const navigation = useAppNavigation();
  const timePhrases = useTimePhrases();
  const isShortWindow = useIsShortWindow();
  const isWeighInActive = useWeighInStore(selectIsWeighInActive);

  if (isWeighInActive) return <LiveDial />;
  if (hasReadFailed) return null;
  if (comparison === undefined) return <DialCard position={null}>{null}</DialCard>;
  if (comparison === null) {
    if (isShortWindow) return null;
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
        chips={
          <>
            {previousMeasurement ? (
              <WeightChangeBadge
                previousWeightKg={previousMeasurement.weightKg}
                weightKg={measurement.weightKg}
              />
            ) : null}
            <TrendBadge profileId={measurement.profileId} />
            <SyncBadge syncState={measurement.syncState} />
          </>
        }
      />
    </Touchable>
  );
};
