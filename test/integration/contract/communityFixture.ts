import { randomUUID } from 'node:crypto';

import type { HttpClient } from '@/services/api/createHttpClient';
import { listPosts } from '@/services/api/posts';
import { putProfile } from '@/services/api/profiles';

import { authenticateClient, type SignInCodeInbox } from '../../support/authenticateClient';
import { buildProfile } from '../../support/builders';
import { generateEmail } from '../backendFixture';

const ONE_PIXEL_WEBP = 'UklGRhwAAABXRUJQVlA4TBAAAAAvAAAAAAdQwChg/wMR0f8A';

export type Member = Awaited<ReturnType<typeof signInMember>>;

/** Signs `client` in to a new account whose owner is named Priya and has a photo. */
export async function signInMember(client: HttpClient, inbox: SignInCodeInbox) {
  const account = await authenticateClient(client, inbox, generateEmail());
  await putProfile(
    client,
    randomUUID(),
    buildProfile({ name: 'Priya', photoThumb: ONE_PIXEL_WEBP }),
  );
  return { client, accountId: account.id };
}

export function buildPostInput(id: string = randomUUID()) {
  return { id, text: 'Morning run', photos: [ONE_PIXEL_WEBP] };
}

export function buildCommentInput(id: string = randomUUID()) {
  return { id, text: 'Well done' };
}

export async function listFeedIds({ client }: Member) {
  return (await listPosts(client)).items.map((post) => post.id);
}

export function expectApiError(request: Promise<unknown>, status: number, code: string) {
  return expect(request).rejects.toMatchObject({ status, code });
}
