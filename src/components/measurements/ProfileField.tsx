import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';

import { ListGroup } from '@/components/common/ListGroup';
import { RadioRow } from '@/components/form/RadioRow';
import { SelectField } from '@/components/form/SelectField';
import { Sheet } from '@/components/overlay/Sheet';
import { ProfileAvatar } from '@/components/profiles/ProfileAvatar';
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

  function handleSelect(profile: Profile): void {
    onChange(profile);
    setIsSheetVisible(false);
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
      <Sheet
        title="Whose weight?"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <ListGroup role="radiogroup">
          {profiles.map((profile) => (
            <RadioRow
              key={profile.id}
              title={profile.name}
              leading={<ProfileAvatar profile={profile} size={36} />}
              isSelected={profile.id === value.id}
              onSelect={() => handleSelect(profile)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
};
