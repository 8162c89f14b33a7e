import { parseISO } from 'date-fns/parseISO';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { DateField } from '@/components/form/DateField';
import { InputFrame } from '@/components/form/InputFrame';
import { shiftPeriod } from '@/domain/statistics/periods';
import { useToday } from '@/hooks/useClock';
import { SPACING } from '@/theme';

const INITIAL_MONTHS_AHEAD = 3;
const MAX_YEARS_AHEAD = 10;

interface TargetDateFieldProps {
  value: string | null;
  onChange: (value: string | null) => void;
  error?: string;
}

export const TargetDateField = ({ value, onChange, error }: TargetDateFieldProps): ReactElement => {
  const today = useToday();
  const currentYear = parseISO(today).getFullYear();

  return (
    <View style={[styles.row, error ? styles.rowWithError : null]}>
      <DateField
        label="Target date (optional)"
        placeholder="No date"
        value={value}
        onChange={onChange}
        error={error}
        initialDate={shiftPeriod('month', today, INITIAL_MONTHS_AHEAD)}
        minimumYear={Math.min(currentYear, parseISO(value ?? today).getFullYear())}
        maximumYear={currentYear + MAX_YEARS_AHEAD}
        style={styles.field}
      />
      {value === null ? null : (
        <InputFrame style={styles.clearButton}>
          <IconButton
            icon={X}
            label="Clear the target date"
            variant="plain"
            color="textMuted"
            onPress={() => onChange(null)}
          />
        </InputFrame>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  // The error below the field is as high as the label above it.
  rowWithError: { alignItems: 'center' },
  field: { flex: 1 },
  clearButton: { paddingHorizontal: 2 },
});
