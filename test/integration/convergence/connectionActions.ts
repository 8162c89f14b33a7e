import type { Action, StepContext } from './StepContext';

/** The server sends an address five codes an hour. */
const MAX_SIGN_IN_COUNT = 5;

async function signInAgain({ client, account }: StepContext, endSession: () => Promise<void>) {
  if (account.signInCount >= MAX_SIGN_IN_COUNT) return;
  account.signInCount += 1;
  await endSession();
  await client.signInAndDisconnect(account.email);
}

export const connectionActions = {
  sync: ({ client, faults }) => client.syncAndDisconnect(faults),

  deliverDelayedRequests: ({ client }) => client.network.deliverDelayedRequests(),

  restartApp: ({ client }) => client.restart(),

  expireSession: (context) => signInAgain(context, () => context.client.expireSession()),

  signOut: (context) => signInAgain(context, () => context.client.sessionManager.signOut()),
} satisfies Record<string, Action>;
