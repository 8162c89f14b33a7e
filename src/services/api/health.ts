import type { HttpClient } from './createHttpClient';

/** Rejects unless the API itself answers. */
export async function checkServerHealth(client: HttpClient): Promise<void> {
  await client.get('/health');
}
