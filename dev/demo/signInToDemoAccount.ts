import type { AppServices } from '@/hooks/useServices';
import { revokeSession, verifySignIn } from '@/services/api/auth';
import { createHttpClient } from '@/services/api/createHttpClient';

import { seedDemoCommunity } from './community/seedDemoCommunity';
import { requestSignInCode } from './requestSignInCode';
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

  const seedingCode = await requestSignInCode(gatewayUrl, email);
  const { token } = await verifySignIn(seedingClient, email, seedingCode);
  seedingClient.defaults.headers.common.Authorization = `Bearer ${token}`;
  await Promise.all([seedDemoFamily(seedingClient, createUuid), seedDemoCommunity(gatewayUrl)]);
  await revokeSession(seedingClient);

  await sessionManager.signIn(email, await requestSignInCode(gatewayUrl, email));
}
