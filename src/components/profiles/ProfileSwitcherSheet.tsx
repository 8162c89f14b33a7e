import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { ListGroup } from '@/components/common/ListGroup';
import { RadioRow } from '@/components/form/RadioRow';
import { Sheet } from '@/components/overlay/Sheet';
import { useProfiles, useSelectedProfile, useSelectProfile } from '@/hooks/profiles/useProfiles';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { ProfileAvatar } from './ProfileAvatar';

interface ProfileSwitcherSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export const ProfileSwitcherSheet = ({
  isVisible,
  onClose,
}: ProfileSwitcherSheetProps): ReactElement => {
  const navigation = useAppNavigation();
  const profiles = useProfiles();
  const selectedProfile = useSelectedProfile();
  const selectProfile = useSelectProfile();

  function handleSelect(profileId: string): void {
    selectProfile(profileId);
    onClose();
  }

  function handleManageFamily(): void {
    onClose();
    navigation.navigate('Family');
  }

  return (
    <Sheet
      title="Switch profile"
      isVisible={isVisible}
      onClose={onClose}
      footer={
        <Button
          label="Manage family"
          variant="secondary"
          icon={Users}
          onPress={handleManageFamily}
        />
      }
    >
      <ListGroup role="radiogroup">
        {profiles.map((profile) => (
          <RadioRow
            key={profile.id}
            title={profile.name}
            leading={<ProfileAvatar profile={profile} size={40} />}
            isSelected={profile.id === selectedProfile.id}
            onSelect={() => handleSelect(profile.id)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
};
