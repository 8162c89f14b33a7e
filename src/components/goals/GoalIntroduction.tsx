import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';

import { DialCard } from '@/components/brand/DialCard';
import { AppText } from '@/components/common/AppText';
import { Quantity } from '@/components/common/Quantity';
import { InsightCard } from '@/components/stats/InsightCard';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useUnitFormatter } from '@/hooks/useUnitFormatter';

interface GoalIntroductionProps {
  latestWeightKg: number | null;
}

/** Shown above the form while the profile has no goal. */
export const GoalIntroduction = ({ latestWeightKg }: GoalIntroductionProps): ReactElement => {
  const formatter = useUnitFormatter();
  const hasDial = !useIsShortWindow();
  const prompt =
    hasDial || latestWeightKg === null
      ? 'Aim lower or higher.'
      : `Aim below or above ${formatter.formatWeight(latestWeightKg)}.`;

  return (
    <>
      {!hasDial || latestWeightKg === null ? null : (
        <DialCard position={0}>
          <AppText variant="caption" color="onBrandMuted">
            Starting from
          </AppText>
          <Quantity
            parts={formatter.getQuantityParts('weightKg', latestWeightKg)}
            variant={formatter.weightUnit === 'st' ? 'display' : 'dial'}
            color="onBrand"
            unitColor="onBrandMuted"
          />
        </DialCard>
      )}
      <InsightCard
        icon={Flag}
        title="Where do you want to be?"
        subtitle={`${prompt} Kinscale tracks your progress and forecasts when you’ll arrive.`}
      />
    </>
  );
};
