import { v5 as createNameBasedUuid } from 'uuid';

import { verifySignIn } from '@/services/api/auth';
import { createHttpClient, type HttpClient } from '@/services/api/createHttpClient';
import { putProfile } from '@/services/api/profiles';

import { requestSignInCode } from '../requestSignInCode';
import { DEMO_AUTHORS, type MemberName } from './demoPosts';

/** Creates an account with an owner profile, and returns a client that is signed in to it. */
export async function createDemoMember(gatewayUrl: string, name: MemberName): Promise<HttpClient> {
  const client = createHttpClient(`${gatewayUrl}/api`);
  // A fixed address would reach the server's limit of five codes an hour.
  const email = `member.${Math.random().toString(36).slice(2)}@example.com`;
  const code = await requestSignInCode(gatewayUrl, email);

  const { token, account } = await verifySignIn(client, email, code);
  client.defaults.headers.Authorization = `Bearer ${token}`;
  await putProfile(client, createNameBasedUuid('owner', account.id), {
    ...DEMO_AUTHORS[name],
    name,
    activity: 'normal',
    photoThumb: null,
  });
  return client;
}
