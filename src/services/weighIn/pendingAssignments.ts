import { rankProfiles } from '@/domain/profiles/profileMatching';
import type { SqlReader, Transaction } from '@/services/database/Database';
import { isKnownMeasurementId } from '@/services/database/measurementQueries';
import { listProfileSummaries } from '@/services/database/profiles';
import {
  deleteExpiredReadings,
  deleteUnassignedReading,
  listUnassignedReadings,
} from '@/services/database/unassignedReadings';

import { addMissingImpedance } from './saveReading';
import type { PendingAssignment } from './WeighInState';

/** Deletes the unassigned readings that have expired or that another phone has assigned. */
export async function deleteObsoleteReadings(transaction: Transaction, now: Date): Promise<void> {
  await deleteExpiredReadings(transaction, now);
  for (const reading of await listUnassignedReadings(transaction, now)) {
    if (!(await isKnownMeasurementId(transaction, reading.id))) continue;
    await addMissingImpedance(transaction, reading);
    await deleteUnassignedReading(transaction, reading.id);
  }
}

export async function listPendingAssignments(
  reader: SqlReader,
  selectedProfileId: string | null,
  now: Date,
): Promise<PendingAssignment[]> {
  const readings = await listUnassignedReadings(reader, now);
  if (readings.length === 0) return [];
  const profiles = await listProfileSummaries(reader);
  return readings.map((reading) => ({
    reading,
    rankedProfiles: rankProfiles(profiles, reading.weightKg, selectedProfileId),
  }));
}
