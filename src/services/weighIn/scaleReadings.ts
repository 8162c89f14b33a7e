import type { WeighIn } from '@/domain/scale/detectionState';
import { toReadingTime } from '@/domain/time/localTime';
import type { Reading } from '@/types/measurement';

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
