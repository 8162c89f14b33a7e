import type { ApiSchemas } from './ApiSchemas';
import type { HttpClient } from './createHttpClient';

export async function putGoal(
  client: HttpClient,
  id: string,
  input: ApiSchemas['GoalInput'],
): Promise<ApiSchemas['Goal']> {
  return (await client.put<ApiSchemas['Goal']>(`/goals/${id}`, input)).data;
}

export async function deleteGoal(client: HttpClient, id: string): Promise<void> {
  await client.delete(`/goals/${id}`);
}
