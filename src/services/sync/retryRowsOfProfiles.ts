import type { Transaction } from '@/services/database/Database';
import { retryFailedRows } from '@/services/database/outbox';
import { IN_JSON_ARRAY } from '@/services/database/sql';
import { GOALS_TABLE, MEASUREMENTS_TABLE } from '@/services/database/tableNames';

/**
 * Requeues the failed measurements and goals of `profileIds`. They may succeed now that the server
 * has their profile; if it is deleted instead, they would stay hidden and failed forever.
 */
export async function retryRowsOfProfiles(
  transaction: Transaction,
  profileIds: readonly string[],
): Promise<void> {
  for (const tableName of [MEASUREMENTS_TABLE, GOALS_TABLE] as const) {
    const failedRows = await transaction.getAllAsync<{ id: string }>(
      `SELECT DISTINCT id FROM outbox CROSS JOIN ${tableName} ON id = row_id
       WHERE error_code IS NOT NULL AND profile_id ${IN_JSON_ARRAY}`,
      [JSON.stringify(profileIds)],
    );
    const failedIds = failedRows.map(({ id }) => id);
    await retryFailedRows(transaction, tableName, failedIds);
  }
}
