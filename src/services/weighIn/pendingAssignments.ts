import { rankProfiles } from '@/domain/profiles/profileMatching';
import type { SqlReader } from '@/services/database/Database';
import { listProfileSummaries } from '@/services/database/profiles';
import { listUnassignedReadings } from '@/services/database/unassignedReadings';

import type { PendingAssignment } from './WeighInState';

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
