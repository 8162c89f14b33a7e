import type { ApiSchemas } from './ApiSchemas';
import { BULK_TIMEOUT_MS, type HttpClient } from './createHttpClient';

export async function putProfile(
  client: HttpClient,
  id: string,
  input: ApiSchemas['ProfileInput'],
): Promise<ApiSchemas['Profile']> {
  const options = { timeout: BULK_TIMEOUT_MS };
  return (await client.put<ApiSchemas['Profile']>(`/profiles/${id}`, input, options)).data;
}

export async function deleteProfile(client: HttpClient, id: string): Promise<void> {
  await client.delete(`/profiles/${id}`);
}
