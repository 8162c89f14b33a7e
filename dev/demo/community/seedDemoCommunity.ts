import axios from 'axios';
import { v5 as createNameBasedUuid } from 'uuid';

import { deleteAccount } from '@/services/api/account';
import { createComment } from '@/services/api/comments';
import type { HttpClient } from '@/services/api/createHttpClient';
import { hasErrorCode } from '@/services/api/hasErrorCode';
import { createPost, likePost } from '@/services/api/posts';

import { createDemoMember } from './createDemoMember';
import { DEMO_POSTS, type DemoPost, type MemberName } from './demoPosts';

async function fetchDemoPhoto(gatewayUrl: string, name: string): Promise<string> {
  return (await axios.get<{ base64: string }>(`${gatewayUrl}/demo/post-photos/${name}`)).data
    .base64;
}

/** Creates `posts` with their authors, likes and comments, unless an earlier call created them. */
export async function seedDemoCommunity(
  gatewayUrl: string,
  posts: DemoPost[] = DEMO_POSTS,
): Promise<void> {
  const clientsByName = new Map<MemberName, HttpClient>();

  async function getMemberClient(name: MemberName): Promise<HttpClient> {
    const client = clientsByName.get(name) ?? (await createDemoMember(gatewayUrl, name));
    clientsByName.set(name, client);
    return client;
  }

  async function seedPost(post: DemoPost): Promise<void> {
    const photos = await Promise.all(
      post.photoNames.map((name) => fetchDemoPhoto(gatewayUrl, name)),
    );
    await createPost(await getMemberClient(post.author), { id: post.id, text: post.text, photos });
    for (const name of post.likedBy) await likePost(await getMemberClient(name), post.id);
    for (const { author, text } of post.comments) {
      const id = createNameBasedUuid(text, post.id);
      await createComment(await getMemberClient(author), post.id, { id, text });
    }
  }

  try {
    for (const post of posts) await seedPost(post);
  } catch (error) {
    for (const client of clientsByName.values()) await deleteAccount(client);
    // The server rejects the first post if an earlier call used its id.
    const isSeeded = hasErrorCode(error, 'forbidden') || hasErrorCode(error, 'row_deleted');
    if (!isSeeded) throw error;
  }
}
