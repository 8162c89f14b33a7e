import { startSignIn, verifySignIn } from '@/services/api/auth';
import type { HttpClient } from '@/services/api/createHttpClient';

/** The fake API or the real server's mail inbox. */
export interface SignInCodeInbox {
  getLatestCode(email: string): string;
}

/** Signs in as `email`, sets the token as the default of `client`, and returns the account. */
export async function authenticateClient(
  client: HttpClient,
  inbox: SignInCodeInbox,
  email: string,
) {
  await startSignIn(client, email);
  const { token, account } = await verifySignIn(client, email, inbox.getLatestCode(email));
  client.defaults.headers.common.Authorization = `Bearer ${token}`;
  return account;
}
