import type { ApiSchemas } from './ApiSchemas';
import type { HttpClient } from './createHttpClient';

/** Asks the server to email a sign-in code to `email`. */
export async function startSignIn(client: HttpClient, email: string): Promise<void> {
  await client.post('/auth/start', { email });
}

export async function verifySignIn(
  client: HttpClient,
  email: string,
  code: string,
): Promise<ApiSchemas['Session']> {
  return (await client.post<ApiSchemas['Session']>('/auth/verify', { email, code })).data;
}

/** Revokes the session of `token`, which defaults to the token that `client` sends. */
export async function revokeSession(client: HttpClient, token?: string): Promise<void> {
  const headers = token === undefined ? {} : { Authorization: `Bearer ${token}` };
  await client.post('/auth/sign-out', undefined, { headers });
}
