import { listUnassignedReadings } from '@/services/database/unassignedReadings';

import type { Action, StepContext } from './StepContext';

/** The server sends an address five codes an hour. */
const MAX_SIGN_IN_COUNT = 5;

async function signInAgain({ client, account }: StepContext, endSession: () => Promise<void>) {
  if (account.signInCount >= MAX_SIGN_IN_COUNT) return;
  account.signInCount += 1;
  await endSession();
  // The two sign-in requests succeed, and the first sync does not.
  client.network.isOnline = true;
  client.network.faults = [null, null, 'dropRequest'];
  await client.signIn(account.email);
}

export const connectionActions = {
  sync: ({ client, faults }) => client.syncAndDisconnect(faults),

  deliverDelayedRequests: ({ client }) => client.network.deliverDelayedRequests(),

  restartApp: ({ client }) => client.restart(),

  expireSession: (context) => signInAgain(context, () => context.client.expireSession()),

  async signOut(context) {
    const { client } = context;
    // Sign-out discards unassigned readings, which would count as lost.
    if ((await client.read(listUnassignedReadings, new Date())).length > 0) return;
    await signInAgain(context, () => client.sessionManager.signOut());
  },
} satisfies Record<string, Action>;
