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
  const selectedProfile = useSelectedProfile();
  const selectProfile = useSelectProfile();
  // Held in state because another person's weigh-in changes the selected profile.
  const [profileId, setProfileId] = useState(measurement?.profileId ?? selectedProfile.id);
  const profile = useProfiles().find(({ id }) => id === profileId) ?? selectedProfile;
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
      footer={<Button label="Save" isLoading={isSaving || isSaved} onPress={submitForm} />}
    >
      {isNewEntry ? <ProfileField value={profile} onChange={({ id }) => setProfileId(id)} /> : null}
      <WeightEntryFields control={control} profile={profile} isNewEntry={isNewEntry} />
      <DiscardChangesDialog hasUnsavedChanges={isDirty && !isSaved} />
    </Screen>
  );
};
