import { randomUUID } from 'node:crypto';

import { startSignIn, verifySignIn } from '@/services/api/auth';
import type { HttpClient } from '@/services/api/createHttpClient';
import { listPosts } from '@/services/api/posts';
import { putProfile } from '@/services/api/profiles';

import { buildProfile } from '../../support/builders';
import { generateEmail } from '../backendFixture';

const ONE_PIXEL_WEBP = 'UklGRhwAAABXRUJQVlA4TBAAAAAvAAAAAAdQwChg/wMR0f8A';

export type Member = Awaited<ReturnType<typeof signInMember>>;

/** Signs `client` in to a new account whose owner is named Priya and has a photo. */
export async function signInMember(
  client: HttpClient,
  inbox: { getLatestCode(email: string): string },
) {
  const email = generateEmail();
  await startSignIn(client, email);
  const { token, account } = await verifySignIn(client, email, inbox.getLatestCode(email));
  client.defaults.headers.common.Authorization = `Bearer ${token}`;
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
