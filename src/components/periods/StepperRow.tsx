import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import type { DateRange, PeriodUnit } from '@/domain/statistics/periods';

interface StepperRowProps {
  unit: PeriodUnit;
  range: DateRange;
  /** A button is disabled when it would leave this range. */
  selectableRange: DateRange;
  onShift: (periodCount: number) => void;
  children: ReactNode;
}

/** Places `children` between the buttons for the previous and the next period. */
export const StepperRow = ({
  unit,
  range,
  selectableRange,
  onShift,
  children,
}: StepperRowProps): ReactElement => (
  <View style={styles.row}>
    <IconButton
      icon={ChevronLeft}
      label={`Previous ${unit}`}
      variant="plain"
      isDisabled={range.firstDate <= selectableRange.firstDate}
      onPress={() => onShift(-1)}
    />
    {children}
    <IconButton
      icon={ChevronRight}
      label={`Next ${unit}`}
      variant="plain"
      isDisabled={range.lastDate >= selectableRange.lastDate}
      onPress={() => onShift(1)}
    />
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
