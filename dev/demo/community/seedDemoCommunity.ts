import axios from 'axios';
import { v5 as createNameBasedUuid } from 'uuid';

import { deleteAccount } from '@/services/api/account';
import { createComment } from '@/services/api/comments';
import type { HttpClient } from '@/services/api/createHttpClient';
import { createPost, likePost, listPosts } from '@/services/api/posts';

import { createDemoMember } from './createDemoMember';
import { DEMO_POSTS, type DemoPost, type MemberName } from './demoPosts';

async function fetchDemoPhoto(gatewayUrl: string, name: string): Promise<string> {
  return (await axios.get<{ base64: string }>(`${gatewayUrl}/demo/post-photos/${name}`)).data
    .base64;
}

/** Reads every page with a temporary account, because the feed requires a session. */
async function fetchFeedPostIds(gatewayUrl: string): Promise<string[]> {
  const client = await createDemoMember(gatewayUrl, 'Maya');
  const postIds: string[] = [];
  let cursor: string | null = null;
  do {
    const page = await listPosts(client, cursor);
    postIds.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor !== null);
  await deleteAccount(client);
  return postIds;
}

/** Creates `posts` with their authors, likes and comments, unless an earlier call created them. */
export async function seedDemoCommunity(
  gatewayUrl: string,
  posts: DemoPost[] = DEMO_POSTS,
): Promise<void> {
  const feedPostIds = await fetchFeedPostIds(gatewayUrl);
  if (posts.some(({ id }) => feedPostIds.includes(id))) return;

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

  for (const post of posts) await seedPost(post);
}
