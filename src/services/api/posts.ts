import type { ApiSchemas } from './ApiSchemas';
import type { HttpClient } from './createHttpClient';

/** Four photos are 1.2 MB, which takes 100 s at 100 kbit/s. */
const UPLOAD_TIMEOUT_MS = 120_000;

export async function listPosts(
  client: HttpClient,
  cursor?: string | null,
): Promise<ApiSchemas['PostPage']> {
  return (await client.get<ApiSchemas['PostPage']>('/posts', { params: { cursor } })).data;
}

export async function getPost(client: HttpClient, id: string): Promise<ApiSchemas['Post']> {
  return (await client.get<ApiSchemas['Post']>(`/posts/${id}`)).data;
}

/** Calls `onProgress` with the uploaded fraction of the body, from 0 to 1. */
export async function createPost(
  client: HttpClient,
  input: ApiSchemas['PostInput'],
  onProgress?: (fraction: number) => void,
): Promise<ApiSchemas['Post']> {
  const response = await client.post<ApiSchemas['Post']>('/posts', input, {
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: (event) => onProgress?.(event.progress ?? 0),
  });
  return response.data;
}

export async function editPost(
  client: HttpClient,
  id: string,
  text: string,
): Promise<ApiSchemas['Post']> {
  return (await client.patch<ApiSchemas['Post']>(`/posts/${id}`, { text })).data;
}

export async function deletePost(client: HttpClient, id: string): Promise<void> {
  await client.delete(`/posts/${id}`);
}

export async function likePost(client: HttpClient, id: string): Promise<ApiSchemas['LikeState']> {
  return (await client.post<ApiSchemas['LikeState']>(`/posts/${id}/like`)).data;
}

export async function unlikePost(client: HttpClient, id: string): Promise<ApiSchemas['LikeState']> {
  return (await client.delete<ApiSchemas['LikeState']>(`/posts/${id}/like`)).data;
}

export async function reportPost(
  client: HttpClient,
  id: string,
  reason: ApiSchemas['ReportReason'],
): Promise<void> {
  await client.post(`/posts/${id}/report`, { reason });
}
