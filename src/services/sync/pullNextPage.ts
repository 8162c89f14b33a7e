import { listChanges } from '@/services/api/changes';
import type { HttpClient } from '@/services/api/createHttpClient';
import type { Database } from '@/services/database/Database';

import { applyChanges } from './applyChanges';
import { setPullIncomplete } from './incompletePull';
import { getPullState, recordPulledPage } from './pullState';
import { recoverFromServerRollback } from './serverRollback';

/** Commits a page together with its cursor, so that an interrupted pull resumes after it. */
export async function pullNextPage(
  httpClient: HttpClient,
  database: Database,
): Promise<{ hasMore: boolean }> {
  const { cursor } = await database.read(getPullState);
  const page = await listChanges(httpClient, String(cursor));
  if (page.isCursorLost) {
    await database.write(recoverFromServerRollback);
    return { hasMore: true };
  }
  await database.write(async (transaction) => {
    await applyChanges(transaction, page.items);
    await recordPulledPage(transaction, page);
    await setPullIncomplete(transaction, page.hasMore);
  });
  return { hasMore: page.hasMore };
}
