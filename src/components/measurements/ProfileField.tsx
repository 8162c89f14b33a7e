import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';

import { OptionSheet, toProfileOption } from '@/components/form/OptionSheet';
import { SelectField } from '@/components/form/SelectField';
import { useProfiles } from '@/hooks/profiles/useProfiles';
import type { Profile } from '@/types/profile';

interface ProfileFieldProps {
  value: Profile;
  /** True if another phone has deleted `value`. */
  isDeleted: boolean;
  onChange: (profile: Profile) => void;
}

/** Renders nothing if `value` is the account's only profile. */
export const ProfileField = ({
  value,
  isDeleted,
  onChange,
}: ProfileFieldProps): ReactElement | null => {
  const profiles = useProfiles();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (profiles.length === 1 && !isDeleted) return null;

  function handleSelect(profileId: string): void {
    const profile = profiles.find(({ id }) => id === profileId);
    if (profile) onChange(profile);
  }

  return (
    <>
      <SelectField
        label="Profile"
        icon={ChevronDown}
        valueText={isDeleted ? null : value.name}
        error={isDeleted ? `${value.name}’s profile was deleted. Choose another one.` : undefined}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        title="Whose weight?"
        options={profiles.map(toProfileOption)}
        selectedId={value.id}
        onSelect={handleSelect}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
};
