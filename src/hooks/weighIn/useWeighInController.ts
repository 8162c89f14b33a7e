import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { updateLatestComparison } from '@/hooks/measurements/useMeasurementComparison';
import { useSelectedProfile } from '@/hooks/profiles/useProfiles';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import { playHaptic } from '@/services/haptics';
import { WeighInController } from '@/services/weighIn/WeighInController';
import { showErrorToast } from '@/store/toastStore';
import { openChooser, useWeighInStore } from '@/store/weighInStore';
import type { Measurement } from '@/types/measurement';
import type { ProfileWithoutPhoto } from '@/types/profile';

const WRITE_FAILED_MESSAGE = 'Kinscale can’t save right now and keeps trying. Is your phone full?';

/** Runs the session's `WeighInController` and publishes its state in `useWeighInStore`. */
export function useWeighInController(
  onMeasurementSaved: (measurement: Measurement, profile: ProfileWithoutPhoto) => void,
): void {
  const { database } = useSession();
  const queryClient = useQueryClient();
  const { scaleLink, createUuid } = useServices();
  const selectedProfile = useSelectedProfile();
  const getSelectedProfileId = useEffectEvent(() => selectedProfile.id);
  const handleMeasurementSaved = useEffectEvent(onMeasurementSaved);

  useEffect(() => {
    const controller = new WeighInController({
      database,
      scaleLink,
      createUuid,
      getSelectedProfileId: () => getSelectedProfileId(),
      onStateChange: (state) => useWeighInStore.setState(state),
      onMeasurementSaved: (measurement, profile) => {
        playHaptic('success');
        updateLatestComparison(queryClient, measurement);
        handleMeasurementSaved(measurement, profile);
      },
      onReadingUnassigned: (readingId) => {
        playHaptic('success');
        openChooser(readingId);
      },
      onError: () => showErrorToast(WRITE_FAILED_MESSAGE),
    });
    useWeighInStore.setState({ controller });
    void controller.start();

    return () => {
      void controller.stop();
      useWeighInStore.setState(useWeighInStore.getInitialState());
    };
  }, [database, queryClient, scaleLink, createUuid]);
}
