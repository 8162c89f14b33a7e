import type { SqlReader } from './Database';

interface KnownReading {
  /** Null for a deleted measurement. */
  takenAt: string | null;
}

/** Finds `readingId` among the measurements, the unassigned readings and the tombstones. */
export async function findKnownReading(
  reader: SqlReader,
  readingId: string,
): Promise<KnownReading | null> {
  const rows = await reader.getAllAsync<KnownReading>(
    `SELECT taken_at AS takenAt FROM measurements WHERE id = ?
     UNION ALL SELECT taken_at FROM unassigned_readings WHERE id = ?
     UNION ALL SELECT NULL FROM tombstones WHERE id = ?`,
    [readingId, readingId, readingId],
  );
  return rows[0] ?? null;
}
