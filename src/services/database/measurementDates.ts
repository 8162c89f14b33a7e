import type { DateRange } from '@/domain/statistics/periods';

import type { SqlReader } from './Database';

/** Returns the local dates of the profile's first and last measurement, or null without any. */
export async function getHistoryRange(
  reader: SqlReader,
  profileId: string,
): Promise<DateRange | null> {
  // SQLite resolves MIN or MAX with one index lookup only when a SELECT has no other aggregate.
  const [range] = await reader.getAllAsync<DateRange>(
    `SELECT (SELECT MIN(local_date) FROM measurements WHERE profile_id = ?) AS firstDate,
            (SELECT MAX(local_date) FROM measurements WHERE profile_id = ?) AS lastDate
     WHERE firstDate IS NOT NULL`,
    [profileId, profileId],
  );
  return range ?? null;
}
