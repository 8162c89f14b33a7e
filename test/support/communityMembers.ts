import { randomUUID } from 'node:crypto';

import { createComment } from '@/services/api/comments';
import type { HttpClient } from '@/services/api/createHttpClient';
import { createPost } from '@/services/api/posts';

import type { FakeApi } from '../fakeApi/FakeApi';
import { authenticateClient } from './authenticateClient';
import { buildProfile } from './builders';

/** Creates the account `<name>@example.com` with an owner profile, and returns its client. */
export async function createMember(api: FakeApi, name: string) {
  const email = `${name.toLowerCase()}@example.com`;
  const profile = buildProfile({ name, isOwner: true });
  api.getAccount(email).saveRow('profile', profile.id, profile);

  const client = api.createHttpClient();
  await authenticateClient(client, api, email);
  return client;
}

export function addPost(author: HttpClient, text: string, photoCount = 1) {
  return createPost(author, { id: randomUUID(), text, photos: Array(photoCount).fill('cGhvdG8=') });
}

export function addComment(author: HttpClient, postId: string, text: string) {
  return createComment(author, postId, { id: randomUUID(), text });
}
