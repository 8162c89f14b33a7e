import { v5 as createUuidV5 } from 'uuid';

import type { WeighIn } from '@/domain/scale/detectionState';
import { toReadingTime } from '@/domain/time/localTime';
import type { Reading } from '@/types/measurement';

// Must never change: every app version has to derive the same id for one weigh-in.
const READING_ID_NAMESPACE = '6f1d3c52-8b0e-4a77-9c41-2e5a7d90b6f3';

/** Returns the id that every phone derives for the weigh-in with `frameKey`. */
export function deriveReadingId(scaleId: string, frameKey: string): string {
  return createUuidV5(`${scaleId}/${frameKey}`, READING_ID_NAMESPACE);
}

export function createScaleReading(
  scaleId: string,
  { id, weightKg, impedanceOhm, takenAtMs }: WeighIn,
): Reading {
  return {
    id,
    ...toReadingTime(new Date(takenAtMs)),
    scaleId,
    source: 'scale',
    weightKg,
    impedanceOhm,
    note: null,
  };
}
