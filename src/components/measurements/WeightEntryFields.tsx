import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { DateField } from '@/components/form/DateField';
import { QuantityField } from '@/components/form/QuantityField';
import { TextField } from '@/components/form/TextField';
import { TimeField } from '@/components/form/TimeField';
import { toWallClockDate } from '@/domain/time/localTime';
import { useLatestComparison } from '@/hooks/measurements/useMeasurementComparison';
import { useTimePhrases } from '@/hooks/measurements/useTimePhrases';
import type { WeightEntryControl } from '@/hooks/measurements/useWeightEntryForm';
import { useUnitFormatter } from '@/hooks/useUnitFormatter';
import { SPACING } from '@/theme';
import type { Profile } from '@/types/profile';

import { NOTE_PLACEHOLDER } from './NoteSheet';

interface WeightEntryFieldsProps {
  control: WeightEntryControl;
  profile: Profile;
  isNewEntry: boolean;
}

export const WeightEntryFields = ({
  control,
  profile,
  isNewEntry,
}: WeightEntryFieldsProps): ReactElement => {
  const formatter = useUnitFormatter();
  const timePhrases = useTimePhrases();
  const latestMeasurement = useLatestComparison(profile.id).data?.measurement;
  const weight = useController({ control, name: 'weight' });
  const date = useController({ control, name: 'date', rules: { deps: 'time' } });
  const time = useController({ control, name: 'time' });
  const note = useController({ control, name: 'note' });

  function getWeightHint(): string | undefined {
    if (!isNewEntry || !latestMeasurement) return undefined;
    const day = timePhrases.formatDay(toWallClockDate(latestMeasurement));
    return `Last weight: ${formatter.formatWeight(latestMeasurement.weightKg)} ${day}`;
  }

  return (
    <>
      <QuantityField
        label="Weight"
        unit={formatter.weightUnit}
        autoFocus={isNewEntry}
        hint={getWeightHint()}
        value={weight.field.value}
        onChange={weight.field.onChange}
        error={weight.fieldState.error?.message}
      />
      <View style={styles.row}>
        <DateField
          label="Date"
          minimumYear={parseISO(profile.birthDate).getFullYear()}
          maximumYear={new Date().getFullYear()}
          value={date.field.value}
          onChange={date.field.onChange}
          error={date.fieldState.error?.message}
          style={styles.date}
        />
        <TimeField
          label="Time"
          value={time.field.value}
          onChange={time.field.onChange}
          error={time.fieldState.error?.message}
          style={styles.time}
        />
      </View>
      <TextField
        label="Note (optional)"
        placeholder={NOTE_PLACEHOLDER}
        multiline
        // iOS scrolls a focused multiline input above the keyboard only if it cannot scroll itself.
        scrollEnabled={false}
        value={note.field.value}
        onChangeText={note.field.onChange}
        error={note.fieldState.error?.message}
      />
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  date: { flex: 5 },
  time: { flex: 4 },
});
