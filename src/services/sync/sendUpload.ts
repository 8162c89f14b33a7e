import { ApiError } from '@/services/api/ApiError';
import type { HttpClient } from '@/services/api/createHttpClient';
import { checkServerHealth } from '@/services/api/health';
import { postMeasurementBatch } from '@/services/api/measurements';
import type { SyncedTableName } from '@/services/database/syncedTables';
import { MEASUREMENTS_TABLE } from '@/services/database/tableNames';

import { TABLE_ENDPOINTS, toRequestBody } from './tableEndpoints';
import { toStoredRow, type ServerRows } from './toStoredRow';
import type { Upload, UploadItem, UploadOutcome } from './Upload';

type MeasurementUpload = Upload<typeof MEASUREMENTS_TABLE>;

/** Rethrows `error` if it is not specific to the row, which then stays pending. */
function toErrorOutcome(tableName: SyncedTableName, rowId: string, error: unknown): UploadOutcome {
  if (!(error instanceof ApiError) || error.isTransient || error.status === 401) throw error;
  if (error.code === 'row_deleted') return { rowId, kind: 'deleted' };
  if (error.code === 'revision_conflict') {
    const { current } = error.body as { current: ServerRows[SyncedTableName] };
    return { rowId, kind: 'conflict', serverRow: toStoredRow(tableName, current) };
  }
  return { rowId, kind: 'refused', errorCode: error.code };
}

async function sendItem<Name extends SyncedTableName>(
  httpClient: HttpClient,
  tableName: Name,
  { rowId, row }: UploadItem<Name>,
): Promise<UploadOutcome<Name>> {
  const { putRow, deleteRow } = TABLE_ENDPOINTS[tableName];
  if (row !== null) return { rowId, kind: 'saved', serverRow: await putRow(httpClient, row) };
  await deleteRow?.(httpClient, rowId);
  return { rowId, kind: 'deleted' };
}

async function sendBatch(
  httpClient: HttpClient,
  { items }: MeasurementUpload,
): Promise<UploadOutcome[]> {
  const results = await postMeasurementBatch(
    httpClient,
    items.map(({ rowId, row }) =>
      row === null
        ? { operation: 'delete', id: rowId }
        : { operation: 'upsert', id: rowId, measurement: toRequestBody(row) },
    ),
  );
  return items.map(({ rowId, row }, index) => {
    const result = results[index];
    if (!result) throw new Error(`The batch response has no result at index ${index}`);
    if (result.error) {
      const error = new ApiError({ ...result.error, status: result.status, body: result });
      return toErrorOutcome(MEASUREMENTS_TABLE, rowId, error);
    }
    if (row === null) return { rowId, kind: 'deleted' };
    const { revision } = result;
    if (revision === undefined) throw new Error(`Batch result ${index} has no revision`);
    return { rowId, kind: 'saved', serverRow: { ...row, revision } };
  });
}

function isProxyRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'unexpected_response' && !error.isTransient;
}

function isBatch(upload: Upload): upload is MeasurementUpload {
  return upload.tableName === MEASUREMENTS_TABLE && upload.items.length > 1;
}

/** Sends `upload` in one request. Rejects if the request should be repeated later. */
export async function sendUpload(httpClient: HttpClient, upload: Upload): Promise<UploadOutcome[]> {
  const { tableName, items } = upload;
  try {
    if (isBatch(upload)) return await sendBatch(httpClient, upload);
    return await Promise.all(items.map((item) => sendItem(httpClient, tableName, item)));
  } catch (error) {
    // A proxy's refusal of every request is not specific to these rows, which then stay pending.
    if (isProxyRefusal(error)) await checkServerHealth(httpClient);
    return items.map(({ rowId }) => toErrorOutcome(tableName, rowId, error));
  }
}
