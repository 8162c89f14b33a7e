import { createMeasurement } from '@/domain/bodyComposition/createMeasurement';
import type { InitialWeightEntry, WeightEntry } from '@/domain/measurements/weightEntryForm';
import type { Reading } from '@/types/measurement';
import type { Profile } from '@/types/profile';

import type { Transaction } from './Database';
import { editManualMeasurement, insertMeasurement, setMeasurementNote } from './measurements';

export async function insertWeightEntry(
  transaction: Transaction,
  entry: WeightEntry & { id: string },
  profile: Profile,
): Promise<void> {
  const reading: Reading = { ...entry, source: 'manual', scaleId: null, impedanceOhm: null };
  await insertMeasurement(transaction, createMeasurement(reading, profile));
}

/** Writes only what differs from `original`, so that a new note does not recalculate the BMI. */
export async function updateWeightEntry(
  transaction: Transaction,
  original: InitialWeightEntry,
  { note, ...weightAndTime }: WeightEntry,
): Promise<void> {
  if (weightAndTime.weightKg !== original.weightKg || weightAndTime.takenAt !== original.takenAt) {
    await editManualMeasurement(transaction, original.id, weightAndTime);
  }
  if (note !== original.note) await setMeasurementNote(transaction, original.id, note);
}
