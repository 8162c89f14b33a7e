import type { ApiSchemas } from './ApiSchemas';
import { BULK_TIMEOUT_MS, type HttpClient } from './createHttpClient';

export const MAX_BATCH_SIZE = 500;

export async function putMeasurement(
  client: HttpClient,
  id: string,
  input: ApiSchemas['MeasurementInput'],
): Promise<ApiSchemas['Measurement']> {
  return (await client.put<ApiSchemas['Measurement']>(`/measurements/${id}`, input)).data;
}

export async function deleteMeasurement(client: HttpClient, id: string): Promise<void> {
  await client.delete(`/measurements/${id}`);
}

/** Returns one result per item, in the order of `items`. */
export async function postMeasurementBatch(
  client: HttpClient,
  items: ApiSchemas['MeasurementBatchItem'][],
): Promise<ApiSchemas['MeasurementBatchResult'][]> {
  const response = await client.post<ApiSchemas['MeasurementBatchResponse']>(
    '/measurements/batch',
    { items },
    { timeout: BULK_TIMEOUT_MS },
  );
  return response.data.results;
}
