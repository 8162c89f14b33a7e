import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/common/Badge';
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

  return (
    <View
      accessible
      role="img"
      aria-label={`Change ${formatter.formatChange('weightKg', previousWeightKg, weightKg)}`}
    >
      <Badge
        label={formatter.formatWeightMagnitude(change)}
        tone="onBrand"
        icon={getDirectionIcon(change)}
      />
    </View>
  );
};
