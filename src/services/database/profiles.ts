import type { Profile, ProfileInput } from '@/types/profile';
import type { WithSyncState } from '@/types/sync';

import type { SqlReader, Transaction } from './Database';
import { createSyncedRows, deleteSyncedRows, updateSyncedRow } from './localChanges';
import { selectRowsWithSyncState } from './syncedRowQueries';
import { PROFILES_TABLE } from './tableNames';

export const MAX_PROFILE_COUNT = 16;

export type ProfileSummary = WithSyncState<Profile> & {
  lastWeightKg: number | null;
  /** ISO 8601 timestamp in UTC. */
  lastTakenAt: string | null;
};

/** Returns the owner first, then the other profiles in order of creation. */
export function listProfiles(reader: SqlReader): Promise<WithSyncState<Profile>[]> {
  return selectRowsWithSyncState(
    reader,
    PROFILES_TABLE,
    'ORDER BY is_owner DESC, created_at, id',
    [],
  );
}

export async function getProfile(
  reader: SqlReader,
  profileId: string,
): Promise<WithSyncState<Profile> | null> {
  const rows = await selectRowsWithSyncState(reader, PROFILES_TABLE, 'WHERE id = ?', [profileId]);
  return rows[0] ?? null;
}

/** Returns each profile with its latest weight, in the order of `listProfiles`. */
export async function listProfileSummaries(reader: SqlReader): Promise<ProfileSummary[]> {
  const profiles = await listProfiles(reader);
  const latestRows = await reader.getAllAsync<{ id: string; weightKg: number; takenAt: string }>(
    `SELECT profiles.id AS id, weight_kg AS weightKg, taken_at AS takenAt
     FROM profiles CROSS JOIN measurements ON measurements.id = (
       SELECT id FROM measurements WHERE profile_id = profiles.id
       ORDER BY taken_at DESC, id DESC LIMIT 1
     )`,
    [],
  );
  return profiles.map((profile) => {
    const latest = latestRows.find((row) => row.id === profile.id);
    return {
      ...profile,
      lastWeightKg: latest?.weightKg ?? null,
      lastTakenAt: latest?.takenAt ?? null,
    };
  });
}

/** The account's first profile becomes its owner. Throws at `MAX_PROFILE_COUNT` profiles. */
export async function createProfile(
  transaction: Transaction,
  newProfile: Omit<Profile, 'isOwner'>,
): Promise<Profile> {
  const profileIds = await transaction.getAllAsync('SELECT id FROM profiles', []);
  if (profileIds.length >= MAX_PROFILE_COUNT) {
    throw new RangeError(`An account can have at most ${MAX_PROFILE_COUNT} profiles`);
  }
  const profile = { ...newProfile, isOwner: profileIds.length === 0 };
  await createSyncedRows(transaction, PROFILES_TABLE, [profile]);
  return profile;
}

/** Leaves the indices of stored measurements unchanged. */
export function updateProfile(
  transaction: Transaction,
  profileId: string,
  changes: Partial<ProfileInput>,
): Promise<void> {
  return updateSyncedRow(transaction, PROFILES_TABLE, profileId, changes);
}

/** Hides the profile's measurements and goal; the server deletes them. */
export async function deleteProfile(transaction: Transaction, profileId: string): Promise<void> {
  const profile = await getProfile(transaction, profileId);
  if (profile === null) return;
  if (profile.isOwner) throw new Error(`profileId ${profileId} is the owner and cannot be deleted`);
  await deleteSyncedRows(transaction, PROFILES_TABLE, [profileId]);
}
