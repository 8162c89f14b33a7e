import type { HttpClient } from './createHttpClient';

export async function deleteAccount(client: HttpClient): Promise<void> {
  await client.delete('/account');
}
