import type { HttpClient } from './createHttpClient';

/** Assigns the Expo push `token` to the current session. Signing out revokes it. */
export async function putPushToken(client: HttpClient, token: string): Promise<void> {
  await client.put('/push-token', { token });
}
