import type { ReactElement } from 'react';

import { Badge } from '@/components/common/Badge';
import { formatNumber } from '@/domain/units/numberFormatting';
import { useWeightTrend } from '@/hooks/stats/useWeightTrend';
import { useUnitFormatter } from '@/hooks/useUnitFormatter';

interface TrendBadgeProps {
  profileId: string;
}

/** The profile's trend weight, for the dial. Renders nothing without a trend. */
export const TrendBadge = ({ profileId }: TrendBadgeProps): ReactElement | null => {
  const formatter = useUnitFormatter();
  const trendKg = useWeightTrend(profileId)?.trendKg ?? null;
  if (trendKg === null) return null;

  // The dial shows the unit already; only stones and pounds are ambiguous without theirs.
  const weightText =
    formatter.weightUnit === 'st'
      ? formatter.formatWeight(trendKg)
      : formatNumber(formatter.toDisplayValue('weightKg', trendKg), 1);
  return <Badge tone="onBrand" label={`Trend ${weightText}`} />;
};
