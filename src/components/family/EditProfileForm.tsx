import { useEffect, type ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { useUpdateProfile } from '@/hooks/family/useUpdateProfile';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { deleteProfile } from '@/services/database/profiles';
import { playHaptic } from '@/services/haptics';
import { showToast } from '@/store/toastStore';
import type { Profile } from '@/types/profile';

import { DeleteProfileButton } from './DeleteProfileButton';
import { ProfileFormLayout } from './ProfileFormLayout';

interface EditProfileFormProps {
  /** The profile as it was when the screen opened. */
  initialProfile: Profile;
  /** True once this or another phone has deleted the profile, which closes the screen. */
  isDeleted: boolean;
}

export const EditProfileForm = ({
  initialProfile,
  isDeleted,
}: EditProfileFormProps): ReactElement => {
  const { id, name, isOwner } = initialProfile;
  const update = useUpdateProfile(initialProfile);
  const deletion = useDatabaseMutation(deleteProfile);

  useEffect(() => {
    if (isDeleted) showToast(`${name}’s profile was deleted`);
  }, [isDeleted, name]);

  function handleSaved(): void {
    playHaptic('success');
    showToast('Profile saved');
  }

  return (
    <ProfileFormLayout
      title="Edit profile"
      initialProfile={initialProfile}
      isSaving={update.isPending}
      isComplete={update.isSuccess || isDeleted}
      onSubmit={(input) => update.mutate(input, { onSuccess: handleSaved })}
    >
      <AppText variant="caption" color="textMuted">
        Changes apply to new weigh-ins. Earlier measurements keep their values.
        {isOwner ? ' The community sees your name and photo when you post or comment.' : null}
      </AppText>
      {isOwner ? null : (
        <DeleteProfileButton profile={initialProfile} onConfirm={() => deletion.mutate(id)} />
      )}
    </ProfileFormLayout>
  );
};
