import type { ApiSchemas } from './ApiSchemas';
import { BULK_TIMEOUT_MS, type HttpClient } from './createHttpClient';

export async function listChanges(
  client: HttpClient,
  cursor: string,
): Promise<ApiSchemas['ChangePage']> {
  const options = { params: { cursor }, timeout: BULK_TIMEOUT_MS };
  return (await client.get<ApiSchemas['ChangePage']>('/changes', options)).data;
}
