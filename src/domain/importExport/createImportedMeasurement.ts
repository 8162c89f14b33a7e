import { calculateBmi } from '@/domain/bodyComposition/bmi';
import { roundHalfUp } from '@/domain/units/rounding';
import type { Measurement } from '@/types/measurement';
import type { Profile } from '@/types/profile';

import type { TimedRow } from './prepareHistory';

/**
 * Keeps the file's values and estimates none. `source` is `import` for a Kinscale export too,
 * because that is what keeps a row from reaching a goal or a health store.
 */
export function createImportedMeasurement(
  { row, takenAt, utcOffsetMinutes }: TimedRow,
  profile: Profile,
  id: string,
): Measurement {
  const { weightKg, fatMassKg } = row;
  return {
    id,
    profileId: profile.id,
    takenAt,
    utcOffsetMinutes,
    source: 'import',
    weightKg,
    note: row.note,
    bmi: calculateBmi(weightKg, profile.heightCm),
    fatPct: row.fatPct,
    fatMassKg,
    leanMassKg: fatMassKg === null ? null : roundHalfUp(Math.max(0, weightKg - fatMassKg), 2),
    waterPct: row.waterPct,
    waterKg: row.waterKg,
    musclePct: row.musclePct,
    muscleKg: row.muscleKg,
    boneKg: row.boneKg,
    scaleId: null,
    impedanceOhm: null,
    visceralFat: null,
    bmrKcal: null,
    proteinPct: null,
    proteinKg: null,
    subcutaneousFatPct: null,
    metabolicAge: null,
    ...row.kinscaleValues?.measurement,
  };
}
