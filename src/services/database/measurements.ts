import type { Measurement, Reading } from '@/types/measurement';

import type { Transaction } from './Database';
import { createSyncedRows, deleteSyncedRows, updateSyncedRow } from './localChanges';
import { getProfile } from './profiles';
import { recalculateMeasurement } from './recalculateMeasurement';
import { findKnownIds, getStoredRow } from './syncedRowQueries';
import { MEASUREMENTS_TABLE } from './tableNames';

// Reads are in measurementQueries.ts. Changing a measurement that no longer exists does nothing.

/** Skips each measurement whose id is stored or was deleted. Returns the inserted ids. */
export async function insertMeasurements(
  transaction: Transaction,
  measurements: readonly Measurement[],
): Promise<string[]> {
  const ids = measurements.map(({ id }) => id);
  const knownIds = await findKnownIds(transaction, MEASUREMENTS_TABLE, ids);
  const newMeasurements = measurements.filter(({ id }) => !knownIds.has(id));
  await createSyncedRows(transaction, MEASUREMENTS_TABLE, newMeasurements);
  return newMeasurements.map(({ id }) => id);
}

/** Returns false if the id is stored or was deleted; a stored row only gains missing impedance. */
export async function insertMeasurement(
  transaction: Transaction,
  measurement: Measurement,
): Promise<boolean> {
  const insertedIds = await insertMeasurements(transaction, [measurement]);
  if (insertedIds.length > 0) return true;
  if (measurement.impedanceOhm !== null) {
    await addMeasurementImpedance(transaction, measurement.id, measurement.impedanceOhm);
  }
  return false;
}

async function saveRecalculated(transaction: Transaction, measurement: Measurement): Promise<void> {
  const profile = await getProfile(transaction, measurement.profileId);
  const changes = profile ? recalculateMeasurement(measurement, profile) : measurement;
  await updateSyncedRow(transaction, MEASUREMENTS_TABLE, measurement.id, changes);
}

/** Sets `impedanceOhm` and recalculates the indices, unless the measurement has an impedance. */
export async function addMeasurementImpedance(
  transaction: Transaction,
  measurementId: string,
  impedanceOhm: number,
): Promise<void> {
  const measurement = await getStoredRow(transaction, MEASUREMENTS_TABLE, measurementId);
  if (measurement === null || measurement.impedanceOhm !== null) return;
  await saveRecalculated(transaction, { ...measurement, impedanceOhm });
}

/** Changes the weight or time of a measurement whose `source` is `manual`. */
export async function editManualMeasurement(
  transaction: Transaction,
  measurementId: string,
  changes: Partial<Pick<Reading, 'weightKg' | 'takenAt' | 'utcOffsetMinutes'>>,
): Promise<void> {
  const measurement = await getStoredRow(transaction, MEASUREMENTS_TABLE, measurementId);
  if (measurement === null) return;
  if (measurement.source !== 'manual') {
    throw new Error(`source must be manual to edit a measurement, received ${measurement.source}`);
  }
  await saveRecalculated(transaction, { ...measurement, ...changes });
}

export function setMeasurementNote(
  transaction: Transaction,
  measurementId: string,
  note: string | null,
): Promise<void> {
  return updateSyncedRow(transaction, MEASUREMENTS_TABLE, measurementId, { note });
}

/** Assigns the measurement to `profileId` and recalculates its indices for that profile. */
export async function moveMeasurement(
  transaction: Transaction,
  measurementId: string,
  profileId: string,
): Promise<void> {
  if ((await getProfile(transaction, profileId)) === null) {
    throw new Error(`profileId ${profileId} does not exist`);
  }
  const measurement = await getStoredRow(transaction, MEASUREMENTS_TABLE, measurementId);
  if (measurement === null || measurement.profileId === profileId) return;
  await saveRecalculated(transaction, { ...measurement, profileId });
}

export function deleteMeasurements(
  transaction: Transaction,
  measurementIds: readonly string[],
): Promise<void> {
  return deleteSyncedRows(transaction, MEASUREMENTS_TABLE, measurementIds);
}

export function deleteMeasurement(transaction: Transaction, measurementId: string): Promise<void> {
  return deleteMeasurements(transaction, [measurementId]);
}
