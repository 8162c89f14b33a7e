import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import type { DiscoveredScale } from '@/types/scale';

/** Returns scales in order of discovery: sorting by signal would move rows during a tap. */
export function useDiscoveredScales(isScanning: boolean): DiscoveredScale[] {
  const { scaleLink } = useServices();
  const [scalesById, setScalesById] = useState(new Map<string, DiscoveredScale>());

  useEffect(() => {
    if (!isScanning) return undefined;
    return scaleLink.scan((scale) =>
      setScalesById((scales) => new Map(scales).set(scale.id, scale)),
    );
  }, [isScanning, scaleLink]);

  return [...scalesById.values()];
}
