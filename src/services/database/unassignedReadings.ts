import { addHours } from 'date-fns/addHours';

import { createMeasurement } from '@/domain/bodyComposition/createMeasurement';
import type { Measurement, Reading } from '@/types/measurement';
import type { Profile } from '@/types/profile';

import type { SqlReader, Transaction } from './Database';
import { insertMeasurement } from './measurements';
import { deleteRows, replaceRows, toSelectList } from './sql';
import { READING_FIELD_NAMES } from './syncedTables';
import { UNASSIGNED_READINGS_TABLE } from './tableNames';

const EXPIRY_HOURS = 24;
const FIELD_NAMES = [...READING_FIELD_NAMES, 'expiresAt'] as const;
const SELECT_READINGS = `SELECT ${toSelectList(FIELD_NAMES)} FROM unassigned_readings`;

/** A reading without a profile. It stays on this phone and is never synced. */
export interface UnassignedReading extends Reading {
  /** ISO 8601 timestamp in UTC. */
  expiresAt: string;
}

/** Returns the readings that have not expired at `now`, newest first. */
export function listUnassignedReadings(reader: SqlReader, now: Date): Promise<UnassignedReading[]> {
  return reader.getAllAsync(`${SELECT_READINGS} WHERE expires_at > ? ORDER BY taken_at DESC`, [
    now.toISOString(),
  ]);
}

/** Includes expired readings that have not been deleted yet. */
export async function hasUnassignedReadings(reader: SqlReader): Promise<boolean> {
  const rows = await reader.getAllAsync('SELECT id FROM unassigned_readings LIMIT 1', []);
  return rows.length > 0;
}

async function getUnassignedReading(
  reader: SqlReader,
  readingId: string,
): Promise<UnassignedReading | null> {
  const rows = await reader.getAllAsync<UnassignedReading>(`${SELECT_READINGS} WHERE id = ?`, [
    readingId,
  ]);
  return rows[0] ?? null;
}

/** Stores `reading` until 24 hours after `now`. */
export function insertUnassignedReading(
  transaction: Transaction,
  reading: Reading,
  now: Date,
): Promise<void> {
  const row = { ...reading, expiresAt: addHours(now, EXPIRY_HOURS).toISOString() };
  return replaceRows(transaction, UNASSIGNED_READINGS_TABLE, FIELD_NAMES, [row]);
}

/** Sets `impedanceOhm`, unless the reading is missing or has an impedance. */
export async function addUnassignedReadingImpedance(
  transaction: Transaction,
  readingId: string,
  impedanceOhm: number,
): Promise<void> {
  const { changes } = await transaction.runAsync(
    'UPDATE unassigned_readings SET impedance_ohm = ? WHERE id = ? AND impedance_ohm IS NULL',
    [impedanceOhm, readingId],
  );
  if (changes > 0) transaction.markChanged(UNASSIGNED_READINGS_TABLE);
}

export async function deleteUnassignedReading(
  transaction: Transaction,
  readingId: string,
): Promise<void> {
  await deleteRows(transaction, UNASSIGNED_READINGS_TABLE, [readingId]);
}

export async function deleteExpiredReadings(transaction: Transaction, now: Date): Promise<void> {
  const { changes } = await transaction.runAsync(
    'DELETE FROM unassigned_readings WHERE expires_at <= ?',
    [now.toISOString()],
  );
  if (changes > 0) transaction.markChanged(UNASSIGNED_READINGS_TABLE);
}

/** Turns the reading into a measurement of `profile`. Returns null if none was inserted. */
export async function assignReading(
  transaction: Transaction,
  readingId: string,
  profile: Profile,
): Promise<Measurement | null> {
  const unassignedReading = await getUnassignedReading(transaction, readingId);
  if (unassignedReading === null) return null;
  await deleteUnassignedReading(transaction, readingId);
  const { expiresAt, ...reading } = unassignedReading;
  const measurement = createMeasurement(reading, profile);
  return (await insertMeasurement(transaction, measurement)) ? measurement : null;
}
