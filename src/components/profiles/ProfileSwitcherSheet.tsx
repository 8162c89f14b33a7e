import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { OptionSheet, toProfileOption } from '@/components/form/OptionSheet';
import { useProfiles, useSelectedProfile, useSelectProfile } from '@/hooks/profiles/useProfiles';
import { useAppNavigation } from '@/hooks/useAppNavigation';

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

  function handleManageFamily(): void {
    onClose();
    navigation.navigate('Family');
  }

  return (
    <OptionSheet
      title="Switch profile"
      options={profiles.map(toProfileOption)}
      selectedId={selectedProfile.id}
      onSelect={selectProfile}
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
    />
  );
};
