import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '@/hooks/useServices';
import type { ScaleAvailability } from '@/services/device/ScaleLink';

export function useScaleAvailability(): ScaleAvailability {
  const { scaleLink } = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => scaleLink.subscribeToAvailability(onChange),
    [scaleLink],
  );
  return useSyncExternalStore(subscribe, () => scaleLink.getAvailability());
}
