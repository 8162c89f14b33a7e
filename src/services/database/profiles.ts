import { MAX_PROFILE_COUNT } from '@/domain/profiles/profileLimits';
import type { ProfileWithoutPhoto, Profile, ProfileInput } from '@/types/profile';
import type { WithSyncState } from '@/types/sync';

import type { SqlReader, Transaction } from './Database';
import { createSyncedRows, deleteSyncedRows, updateSyncedRow } from './localChanges';
import { selectRowsWithSyncState } from './syncedRowQueries';
import { PROFILES_TABLE } from './tableNames';

const OWNER_FIRST = 'ORDER BY is_owner DESC, created_at, profiles.id';

interface ProfileWeight extends ProfileWithoutPhoto {
  lastWeightKg: number | null;
  /** ISO 8601 timestamp in UTC. */
  lastTakenAt: string | null;
}

export type ProfileSummary = WithSyncState<Profile> & ProfileWeight;

/** Returns the owner first, then the other profiles in order of creation. */
export function listProfiles(reader: SqlReader): Promise<WithSyncState<Profile>[]> {
  return selectRowsWithSyncState(reader, PROFILES_TABLE, OWNER_FIRST, []);
}

export async function getProfile(
  reader: SqlReader,
  profileId: string,
): Promise<WithSyncState<Profile> | null> {
  const rows = await selectRowsWithSyncState(reader, PROFILES_TABLE, 'WHERE id = ?', [profileId]);
  return rows[0] ?? null;
}

/** Reads no photo, so its result stays small. Has the order of `listProfiles`. */
export async function listProfileWeights(reader: SqlReader): Promise<ProfileWeight[]> {
  const rows = await reader.getAllAsync<ProfileWeight>(
    `SELECT profiles.id AS id, name, sex, birth_date AS birthDate, height_cm AS heightCm, activity,
       is_owner AS isOwner, created_at AS createdAt,
       weight_kg AS lastWeightKg, taken_at AS lastTakenAt
     FROM profiles LEFT JOIN measurements ON measurements.id = (
       SELECT id FROM measurements WHERE profile_id = profiles.id
       ORDER BY taken_at DESC, id DESC LIMIT 1
     )
     ${OWNER_FIRST}`,
    [],
  );
  return rows.map((row) => ({ ...row, isOwner: Boolean(row.isOwner) }));
}

/** Returns each profile with its latest weight, in the order of `listProfiles`. */
export async function listProfileSummaries(reader: SqlReader): Promise<ProfileSummary[]> {
  const profiles = await listProfiles(reader);
  const weights = await listProfileWeights(reader);
  return profiles.map((profile, index) => ({ ...profile, ...(weights[index] as ProfileWeight) }));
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
