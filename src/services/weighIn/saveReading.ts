import { createMeasurement } from '@/domain/bodyComposition/createMeasurement';
import { findOnlyCandidate, rankProfiles } from '@/domain/profiles/profileMatching';
import type { Transaction } from '@/services/database/Database';
import { createSyncedRows } from '@/services/database/localChanges';
import { isKnownMeasurementId } from '@/services/database/measurementQueries';
import { addMeasurementImpedance } from '@/services/database/measurements';
import { listProfileWeights } from '@/services/database/profiles';
import { MEASUREMENTS_TABLE } from '@/services/database/tableNames';
import {
  addUnassignedReadingImpedance,
  insertUnassignedReading,
} from '@/services/database/unassignedReadings';
import type { Measurement, Reading } from '@/types/measurement';
import type { ProfileWithoutPhoto } from '@/types/profile';

export type SaveOutcome =
  | { type: 'matched'; measurement: Measurement; profile: ProfileWithoutPhoto }
  | { type: 'unassigned'; readingId: string }
  | { type: 'alreadyKnown' };

/** Completes the measurement or unassigned reading with this `id`, if it lacks an impedance. */
export async function addMissingImpedance(
  transaction: Transaction,
  { id, impedanceOhm }: Pick<Reading, 'id' | 'impedanceOhm'>,
): Promise<void> {
  if (impedanceOhm === null) return;
  await addMeasurementImpedance(transaction, id, impedanceOhm);
  await addUnassignedReadingImpedance(transaction, id, impedanceOhm);
}

/** Saves `reading` to its only candidate profile, or else as an unassigned reading. */
export async function saveReading(
  transaction: Transaction,
  reading: Reading,
  selectedProfileId: string | null,
): Promise<SaveOutcome> {
  if (await isKnownMeasurementId(transaction, reading.id)) {
    await addMissingImpedance(transaction, reading);
    return { type: 'alreadyKnown' };
  }

  const profiles = await listProfileWeights(transaction);
  const profile = findOnlyCandidate(rankProfiles(profiles, reading.weightKg, selectedProfileId));
  if (profile === null) {
    await insertUnassignedReading(transaction, reading, new Date());
    return { type: 'unassigned', readingId: reading.id };
  }

  const measurement = createMeasurement(reading, profile);
  await createSyncedRows(transaction, MEASUREMENTS_TABLE, [measurement]);
  return { type: 'matched', measurement, profile };
}
