import type { ApiSchemas } from './ApiSchemas';
import type { HttpClient } from './createHttpClient';

export async function listBlocks(
  client: HttpClient,
  cursor?: string | null,
): Promise<ApiSchemas['BlockPage']> {
  return (await client.get<ApiSchemas['BlockPage']>('/blocks', { params: { cursor } })).data;
}

export async function blockAccount(client: HttpClient, accountId: string): Promise<void> {
  await client.put(`/blocks/${accountId}`);
}

export async function unblockAccount(client: HttpClient, accountId: string): Promise<void> {
  await client.delete(`/blocks/${accountId}`);
}
