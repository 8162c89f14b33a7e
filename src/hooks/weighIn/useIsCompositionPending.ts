import { useEffect, useState } from 'react';

import { useWeighInStore } from '@/store/weighInStore';

// Covers the time from the impedance frame until the screen has read the completed measurement.
const SAVE_DURATION_MS = 750;

/** True while the scale measures the impedance, and until that value is on screen. */
export function useIsCompositionPending(): boolean {
  const isMeasuring = useWeighInStore((state) => state.isMeasuringComposition);
  const [isPending, setIsPending] = useState(isMeasuring);
  if (isMeasuring && !isPending) setIsPending(true);

  useEffect(() => {
    if (isMeasuring || !isPending) return undefined;
    const timer = setTimeout(() => setIsPending(false), SAVE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isMeasuring, isPending]);

  return isPending;
}
