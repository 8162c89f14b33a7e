import { v5 as createNameBasedUuid } from 'uuid';

import { startSignIn, verifySignIn } from '@/services/api/auth';
import { createHttpClient, type HttpClient } from '@/services/api/createHttpClient';
import { putProfile } from '@/services/api/profiles';

import { fetchLatestCode } from '../../fetchLatestCode';
import { DEMO_MEMBERS, type MemberName } from './demoPosts';

/** Creates an account with an owner profile, and returns a client that is signed in to it. */
export async function createDemoMember(gatewayUrl: string, name: MemberName): Promise<HttpClient> {
  const client = createHttpClient(`${gatewayUrl}/api`);
  // A fixed address would reach the server's limit of five codes an hour.
  const email = `member.${Math.random().toString(36).slice(2)}@example.com`;
  await startSignIn(client, email);
  const signInCode = await fetchLatestCode(gatewayUrl, email);
  if (signInCode === null) throw new Error(`The inbox has no sign-in code for email ${email}`);

  const { token, account } = await verifySignIn(client, email, signInCode.code);
  client.defaults.headers.Authorization = `Bearer ${token}`;
  await putProfile(client, createNameBasedUuid('owner', account.id), {
    ...DEMO_MEMBERS[name],
    name,
    activity: 'normal',
    photoThumb: null,
  });
  return client;
}
