import { memo, type ReactElement } from 'react';

import { SegmentedControl } from '@/components/common/SegmentedControl';
import type { Period } from '@/hooks/periods/usePeriod';

const UNIT_LABELS: Record<Period['unit'], string> = {
  day: 'Day',
  week: 'Week',
  month: 'Month',
  year: 'Year',
  all: 'All',
};

interface PeriodSelectorProps {
  period: Period;
}

export const PeriodSelector = memo(function PeriodSelector({
  period,
}: PeriodSelectorProps): ReactElement {
  return (
    <SegmentedControl
      label="Period"
      options={period.selectableUnits.map((unit) => ({ value: unit, label: UNIT_LABELS[unit] }))}
      value={period.unit}
      onChange={period.selectUnit}
    />
  );
});
