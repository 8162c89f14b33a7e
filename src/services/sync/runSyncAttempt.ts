import type { HttpClient } from '@/services/api/createHttpClient';
import type { Database, SqlReader } from '@/services/database/Database';
import { findKnownIds } from '@/services/database/syncedRowQueries';
import { PROFILES_TABLE } from '@/services/database/tableNames';

import { applyUploadOutcomes } from './applyUploadOutcomes';
import { pullNextPage } from './pullNextPage';
import { readNextUpload } from './readNextUpload';
import { sendUpload } from './sendUpload';
import type { Upload } from './Upload';

/** After a conflict, a row can name a profile that must be pulled to calculate its indices. */
async function hasUnknownProfile(reader: SqlReader, { items }: Upload): Promise<boolean> {
  const profileIds = items.flatMap(({ row }) => (row && 'profileId' in row ? row.profileId : []));
  const knownIds = await findKnownIds(reader, PROFILES_TABLE, profileIds);
  return profileIds.some((id) => !knownIds.has(id));
}

/**
 * Pushes the outbox, then pulls all changes, one request at a time, until no entry is pending.
 * Calls `onResponseApplied` after each request, and rejects at the first one that has to be repeated.
 */
export async function runSyncAttempt(
  httpClient: HttpClient,
  database: Database,
  onResponseApplied: (sentRowCount: number) => Promise<void>,
): Promise<void> {
  async function pullAllPages(): Promise<void> {
    let hasMore = true;
    while (hasMore) {
      ({ hasMore } = await pullNextPage(httpClient, database));
      await onResponseApplied(0);
    }
  }

  async function prepareUpload(): Promise<Upload | null> {
    const upload = await database.read(readNextUpload);
    if (upload === null) return null;
    if (!(await database.read((reader) => hasUnknownProfile(reader, upload)))) return upload;
    await pullAllPages();
    return database.read(readNextUpload);
  }

  async function pushUpload(upload: Upload): Promise<void> {
    const outcomes = await sendUpload(httpClient, upload);
    await database.write((transaction) => applyUploadOutcomes(transaction, upload, outcomes));
    await onResponseApplied(upload.items.length);
  }

  async function pushOutbox(): Promise<void> {
    for (let upload = await prepareUpload(); upload !== null; upload = await prepareUpload()) {
      await pushUpload(upload);
    }
  }

  do {
    await pushOutbox();
    await pullAllPages();
  } while ((await database.read(readNextUpload)) !== null);
}
