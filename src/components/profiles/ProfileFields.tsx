import Armchair from 'lucide-react-native/icons/armchair';
import Bike from 'lucide-react-native/icons/bike';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/common/ListGroup';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { DateField } from '@/components/form/DateField';
import { FormField } from '@/components/form/FormField';
import { RadioRow } from '@/components/form/RadioRow';
import { TextField } from '@/components/form/TextField';
import type { ProfileForm } from '@/hooks/profiles/useProfileForm';
import { SPACING } from '@/theme';

import { HeightField } from './HeightField';
import { ProfilePhotoButton } from './ProfilePhotoButton';

const MAX_AGE_YEARS = 110;
const INITIAL_AGE_YEARS = 30;
const SEX_OPTIONS = [
  { value: 'female', label: 'Female' },
  { value: 'male', label: 'Male' },
] as const;
const ACTIVITY_OPTIONS = [
  { value: 'low', title: 'Low', subtitle: 'Mostly sitting', icon: Armchair },
  { value: 'normal', title: 'Normal', subtitle: 'Active a few times a week', icon: Footprints },
  { value: 'athlete', title: 'Athlete', subtitle: 'Hard training most days', icon: Bike },
] as const;

interface ProfileFieldsProps {
  control: ProfileForm['control'];
}

export const ProfileFields = ({ control }: ProfileFieldsProps): ReactElement => {
  const photoThumb = useController({ control, name: 'photoThumb' });
  const name = useController({ control, name: 'name' });
  const sex = useController({ control, name: 'sex' });
  const birthDate = useController({ control, name: 'birthDate' });
  const height = useController({ control, name: 'height' });
  const activity = useController({ control, name: 'activity' });
  const currentYear = new Date().getFullYear();

  return (
    <>
      <View style={styles.row}>
        <ProfilePhotoButton
          photoThumb={photoThumb.field.value}
          onChange={photoThumb.field.onChange}
        />
        <TextField
          label="Name"
          autoCapitalize="words"
          autoComplete="given-name"
          autoCorrect={false}
          value={name.field.value}
          onChangeText={name.field.onChange}
          error={name.fieldState.error?.message}
          style={styles.name}
        />
      </View>
      <FormField label="Sex" error={sex.fieldState.error?.message}>
        <SegmentedControl
          label="Sex"
          options={SEX_OPTIONS}
          value={sex.field.value}
          onChange={sex.field.onChange}
        />
      </FormField>
      <DateField
        label="Birth date"
        minimumYear={currentYear - MAX_AGE_YEARS}
        maximumYear={currentYear}
        initialDate={`${currentYear - INITIAL_AGE_YEARS}-06-15`}
        value={birthDate.field.value}
        onChange={birthDate.field.onChange}
        error={birthDate.fieldState.error?.message}
      />
      <HeightField
        value={height.field.value}
        onChange={height.field.onChange}
        error={height.fieldState.error?.message}
      />
      <ListGroup title="Activity level" role="radiogroup">
        {ACTIVITY_OPTIONS.map(({ value, ...rowProps }) => (
          <RadioRow
            key={value}
            {...rowProps}
            isSelected={value === activity.field.value}
            onSelect={() => activity.field.onChange(value)}
          />
        ))}
      </ListGroup>
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  name: { flex: 1 },
});
