import type { ApiSchemas } from './ApiSchemas';
import type { HttpClient } from './createHttpClient';

export async function listComments(
  client: HttpClient,
  postId: string,
  cursor?: string | null,
): Promise<ApiSchemas['CommentPage']> {
  const options = { params: { cursor } };
  return (await client.get<ApiSchemas['CommentPage']>(`/posts/${postId}/comments`, options)).data;
}

export async function createComment(
  client: HttpClient,
  postId: string,
  input: ApiSchemas['CommentInput'],
): Promise<ApiSchemas['Comment']> {
  return (await client.post<ApiSchemas['Comment']>(`/posts/${postId}/comments`, input)).data;
}

export async function editComment(
  client: HttpClient,
  id: string,
  text: string,
): Promise<ApiSchemas['Comment']> {
  return (await client.patch<ApiSchemas['Comment']>(`/comments/${id}`, { text })).data;
}

export async function deleteComment(client: HttpClient, id: string): Promise<void> {
  await client.delete(`/comments/${id}`);
}
