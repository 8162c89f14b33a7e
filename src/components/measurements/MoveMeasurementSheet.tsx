import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/overlay/Sheet';
import { ProfileAvatar } from '@/components/profiles/ProfileAvatar';
import { useIsAddingProfile } from '@/hooks/measurements/useIsAddingProfile';
import { useProfiles, useSelectProfile } from '@/hooks/profiles/useProfiles';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useUnitFormatter } from '@/hooks/useUnitFormatter';
import { moveMeasurement } from '@/services/database/measurements';
import { showToast } from '@/store/toastStore';
import type { Measurement } from '@/types/measurement';
import type { Profile } from '@/types/profile';

import { AddProfileRow } from './AddProfileRow';

interface MoveMeasurementSheetProps {
  measurement: Measurement;
  onClose: () => void;
}

/** Hidden while a family member is added, and then shown again with the new profile listed. */
export const MoveMeasurementSheet = ({
  measurement,
  onClose,
}: MoveMeasurementSheetProps): ReactElement => {
  const formatter = useUnitFormatter();
  const selectProfile = useSelectProfile();
  const [isAddingProfile, startAddingProfile] = useIsAddingProfile();
  const otherProfiles = useProfiles().filter(({ id }) => id !== measurement.profileId);
  const mutation = useDatabaseMutation((transaction, profileId: string) =>
    moveMeasurement(transaction, measurement.id, profileId),
  );

  function handleSelect(profile: Profile): void {
    mutation.mutate(profile.id, {
      onSuccess: () => {
        selectProfile(profile.id);
        showToast(`Moved to ${profile.name}`);
      },
      onSettled: onClose,
    });
  }

  return (
    <Sheet
      title={`Move ${formatter.formatWeight(measurement.weightKg)} to…`}
      subtitle="The results are worked out again for that person."
      isVisible={!isAddingProfile}
      onClose={onClose}
      footer={<Button label="Cancel" variant="secondary" onPress={onClose} />}
    >
      <ListGroup>
        {otherProfiles.map((profile) => (
          <ListRow
            key={profile.id}
            title={profile.name}
            leading={<ProfileAvatar profile={profile} size={36} />}
            isDisabled={mutation.isPending}
            onPress={() => handleSelect(profile)}
          />
        ))}
        <AddProfileRow onNavigate={startAddingProfile} />
      </ListGroup>
    </Sheet>
  );
};
