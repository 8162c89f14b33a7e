import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { METRICS } from '@/constants/metrics';
import { formatNumber } from '@/domain/units/numberFormatting';
import { useUnitFormatter } from '@/hooks/useUnitFormatter';
import type { IconComponent } from '@/types/icon';

function getDirectionIcon(change: number): IconComponent {
  if (change === 0) return ArrowRight;
  return change > 0 ? ArrowUp : ArrowDown;
}

interface WeightChangeBadgeProps {
  previousWeightKg: number;
  weightKg: number;
}

export const WeightChangeBadge = ({
  previousWeightKg,
  weightKg,
}: WeightChangeBadgeProps): ReactElement => {
  const formatter = useUnitFormatter();
  const change = formatter.calculateChange('weightKg', previousWeightKg, weightKg);
  const magnitudeText = formatNumber(Math.abs(change), METRICS.weightKg.decimals);

  return (
    <View
      accessible
      role="img"
      aria-label={`Change ${formatter.formatChange('weightKg', previousWeightKg, weightKg)}`}
    >
      <Badge
        label={`${magnitudeText} ${formatter.getDisplayUnit('weightKg')}`}
        tone="onBrand"
        icon={getDirectionIcon(change)}
      />
    </View>
  );
};
