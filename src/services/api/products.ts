import type { ApiSchemas } from './ApiSchemas';
import type { HttpClient } from './createHttpClient';

export async function listProducts(client: HttpClient): Promise<ApiSchemas['Product'][]> {
  return (await client.get<ApiSchemas['ProductPage']>('/products')).data.items;
}
