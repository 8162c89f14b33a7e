import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { MAX_PROFILE_COUNT } from '@/domain/profiles/profileLimits';
import { useCreateProfile } from '@/hooks/profiles/useCreateProfile';
import { useProfiles } from '@/hooks/profiles/useProfiles';
import { useUnitFormatter } from '@/hooks/useUnitFormatter';
import { playHaptic } from '@/services/haptics';
import { showToast } from '@/store/toastStore';
import { assignReading, useWeighInStore } from '@/store/weighInStore';
import type { Profile } from '@/types/profile';

import { ProfileFormLayout } from './ProfileFormLayout';

interface NewProfileFormProps {
  /** The reading that the new profile receives. */
  unassignedReadingId?: string;
}

export const NewProfileForm = ({ unassignedReadingId }: NewProfileFormProps): ReactElement => {
  const creation = useCreateProfile();
  const profileCount = useProfiles().length;
  const { formatWeight } = useUnitFormatter();
  const pendingAssignments = useWeighInStore((state) => state.pendingAssignments);
  const assignment = pendingAssignments.find(({ reading }) => reading.id === unassignedReadingId);

  function handleCreated(profile: Profile): void {
    playHaptic('success');
    if (assignment) assignReading(assignment.reading.id, profile.id);
    else showToast(`${profile.name} added`);
  }

  return (
    <ProfileFormLayout
      title="New profile"
      isSaving={creation.isPending}
      isComplete={creation.isSuccess}
      isAtLimit={profileCount >= MAX_PROFILE_COUNT}
      onSubmit={(input) => creation.mutate(input, { onSuccess: handleCreated })}
      notice={
        assignment ? (
          <Notice
            icon={Weight}
            message={`The reading of ${formatWeight(assignment.reading.weightKg)} will be saved to this profile.`}
          />
        ) : null
      }
    />
  );
};
