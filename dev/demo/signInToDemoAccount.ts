import type { AppServices } from '@/hooks/useServices';
import { revokeSession, startSignIn, verifySignIn } from '@/services/api/auth';
import { createHttpClient } from '@/services/api/createHttpClient';

import { fetchLatestCode } from '../fetchLatestCode';
import { seedDemoCommunity } from './community/seedDemoCommunity';
import { seedDemoFamily } from './seedDemoFamily';

/**
 * Seeds a new account, then signs the app in to it. Each call uses a new address, so the server's
 * limit on codes per address is never reached.
 */
export async function signInToDemoAccount(
  gatewayUrl: string,
  { sessionManager, createUuid }: AppServices,
): Promise<void> {
  const email = `daniel.${createUuid().slice(0, 8)}@example.com`;
  const seedingClient = createHttpClient(`${gatewayUrl}/api`);

  async function requestCode(): Promise<string> {
    await startSignIn(seedingClient, email);
    const signInCode = await fetchLatestCode(gatewayUrl, email);
    if (signInCode === null) throw new Error(`The inbox has no sign-in code for email ${email}`);
    return signInCode.code;
  }

  const { token } = await verifySignIn(seedingClient, email, await requestCode());
  seedingClient.defaults.headers.common.Authorization = `Bearer ${token}`;
  await Promise.all([seedDemoFamily(seedingClient, createUuid), seedDemoCommunity(gatewayUrl)]);
  await revokeSession(seedingClient);

  await sessionManager.signIn(email, await requestCode());
}
