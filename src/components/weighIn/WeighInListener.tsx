import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useState, type ReactElement } from 'react';

import { MoveMeasurementSheet } from '@/components/measurements/MoveMeasurementSheet';
import { useProfiles, useSelectProfile } from '@/hooks/profiles/useProfiles';
import { useUnitFormatter } from '@/hooks/useUnitFormatter';
import { useWeighInController } from '@/hooks/weighIn/useWeighInController';
import { showToast } from '@/store/toastStore';
import { selectChooserAssignment, useWeighInStore } from '@/store/weighInStore';
import type { Measurement } from '@/types/measurement';

import { ProfileChooser } from './ProfileChooser';

/** Receives weigh-ins on every screen, confirms each one, and asks whose it is when unsure. */
export const WeighInListener = (): ReactElement => {
  const navigationContainer = useContext(NavigationContainerRefContext);
  const formatter = useUnitFormatter();
  const profiles = useProfiles();
  const selectProfile = useSelectProfile();
  const assignment = useWeighInStore(selectChooserAssignment);
  const [measurementToMove, setMeasurementToMove] = useState<Measurement | null>(null);

  useWeighInController((measurement, profile) => {
    const hasOtherProfiles = profiles.some(({ id }) => id !== profile.id);
    selectProfile(profile.id);
    if (hasOtherProfiles) {
      showToast(`Saved to ${profile.name}`, {
        label: 'Change',
        onPress: () => setMeasurementToMove(measurement),
      });
    } else if (navigationContainer?.getCurrentRoute()?.name !== 'Home') {
      showToast(`Saved ${formatter.formatWeight(measurement.weightKg)}`);
    }
  });

  return (
    <>
      {assignment ? <ProfileChooser key={assignment.reading.id} {...assignment} /> : null}
      {measurementToMove ? (
        <MoveMeasurementSheet
          key={measurementToMove.id}
          measurement={measurementToMove}
          onClose={() => setMeasurementToMove(null)}
        />
      ) : null}
    </>
  );
};
