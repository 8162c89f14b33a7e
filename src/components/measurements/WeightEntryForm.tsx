import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { DiscardChangesDialog } from '@/components/overlay/DiscardChangesDialog';
import { useWeightEntryForm } from '@/hooks/measurements/useWeightEntryForm';
import { useProfiles, useSelectedProfile, useSelectProfile } from '@/hooks/profiles/useProfiles';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { playHaptic } from '@/services/haptics';
import { showToast } from '@/store/toastStore';
import type { Measurement } from '@/types/measurement';

import { ProfileField } from './ProfileField';
import { WeightEntryFields } from './WeightEntryFields';

interface WeightEntryFormProps {
  /** The typed measurement to edit. Without it, the form adds one. */
  measurement?: Measurement;
}

export const WeightEntryForm = ({ measurement }: WeightEntryFormProps): ReactElement => {
  const navigation = useAppNavigation();
  const profiles = useProfiles();
  const selectedProfile = useSelectedProfile();
  const selectProfile = useSelectProfile();
  // Held in state because another person's weigh-in changes the selected profile.
  const [chosenProfile, setChosenProfile] = useState(
    profiles.find(({ id }) => id === measurement?.profileId) ?? selectedProfile,
  );
  const storedProfile = profiles.find(({ id }) => id === chosenProfile.id);
  const isProfileDeleted = storedProfile === undefined;
  const profile = storedProfile ?? chosenProfile;
  const { control, isDirty, isSaving, isSaved, submitForm } = useWeightEntryForm(
    profile,
    measurement,
  );
  const isNewEntry = measurement === undefined;

  const handleSaved = useEffectEvent(() => {
    if (isNewEntry) selectProfile(profile.id);
    playHaptic('success');
    showToast('Weight saved');
    navigation.goBack();
  });

  // An effect, so that `DiscardChangesDialog` has stopped blocking the navigation.
  useEffect(() => {
    if (isSaved) handleSaved();
  }, [isSaved]);

  return (
    <Screen
      header={<ScreenHeader title={isNewEntry ? 'Enter a weight' : 'Edit weight'} />}
      footer={
        <Button
          label="Save"
          isLoading={isSaving || isSaved}
          isDisabled={isProfileDeleted}
          onPress={submitForm}
        />
      }
    >
      {isNewEntry ? (
        <ProfileField value={profile} isDeleted={isProfileDeleted} onChange={setChosenProfile} />
      ) : null}
      <WeightEntryFields control={control} profile={profile} isNewEntry={isNewEntry} />
      <DiscardChangesDialog hasUnsavedChanges={isDirty && !isSaved} />
    </Screen>
  );
};
