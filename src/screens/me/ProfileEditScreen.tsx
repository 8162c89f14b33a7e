import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';

import { StateCard } from '@/components/common/StateCard';
import { EditProfileForm } from '@/components/family/EditProfileForm';
import { NewProfileForm } from '@/components/family/NewProfileForm';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useProfiles } from '@/hooks/profiles/useProfiles';
import type { StackScreenProps } from '@/types/navigation';

export const ProfileEditScreen = ({ route }: StackScreenProps<'ProfileEdit'>): ReactElement => {
  const { profileId, unassignedReadingId } = route.params ?? {};
  const profile = useProfiles().find(({ id }) => id === profileId);
  const [initialProfile] = useState(profile);

  if (profileId === undefined) return <NewProfileForm unassignedReadingId={unassignedReadingId} />;
  if (initialProfile)
    return <EditProfileForm initialProfile={initialProfile} isDeleted={!profile} />;
  return (
    <Screen header={<ScreenHeader title="Edit profile" />}>
      <StateCard
        icon={UserX}
        tone="neutral"
        title="This profile was deleted"
        message="It was removed on another phone."
      />
    </Screen>
  );
};
