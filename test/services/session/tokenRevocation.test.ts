import { putPushToken } from '@/services/api/pushToken';

import { EMAIL, startSyncedClient } from '../sync/syncFixture';

const MAX_RETRY_DELAY_MS = 60_000;
const OTHER_EMAIL = 'sam@example.com';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

/** Returns an API that is online again, and still has the push token of the ended session. */
async function signOutOffline() {
  const { api, client } = await startSyncedClient();
  await putPushToken(client.httpClient, 'ExponentPushToken[phone]');
  api.setOffline(true);
  await client.sessionManager.signOut();
  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);
  api.setOffline(false);
  return { api, client };
}

it('revokes the session once the server is reachable', async () => {
  const { api } = await signOutOffline();

  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

  expect(api.listPushTokens(EMAIL)).toEqual([]);
});

it('revokes the session after a restart', async () => {
  const { api, client } = await signOutOffline();

  await client.restart();
  await jest.advanceTimersByTimeAsync(0);

  expect(api.listPushTokens(EMAIL)).toEqual([]);
});

it('revokes the session before another account signs in', async () => {
  const { api, client } = await signOutOffline();

  await client.signIn(OTHER_EMAIL);

  expect(api.listPushTokens(EMAIL)).toEqual([]);
});

it('keeps the token of the next session', async () => {
  const { client } = await signOutOffline();

  await client.signIn(OTHER_EMAIL);
  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

  expect(await client.tokenStore.getToken()).toBe(client.session.token);
});

it('keeps the sign-in code valid when the revocation fails', async () => {
  const { api, client } = await signOutOffline();
  api.failNextRequest('POST /auth/sign-out');
  await expect(client.signIn(OTHER_EMAIL)).rejects.toMatchObject({ status: 500 });

  await client.sessionManager.signIn(OTHER_EMAIL, api.getLatestCode(OTHER_EMAIL));

  expect(client.session.email).toBe(OTHER_EMAIL);
});

it('deletes a token that has expired on the server', async () => {
  const { api, client } = await signOutOffline();
  api.expireTokens();

  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

  expect(await client.tokenStore.getToken()).toBeNull();
});

it('leaves no timer after dispose', async () => {
  const { client } = await signOutOffline();

  await client.sessionManager.dispose();

  expect(jest.getTimerCount()).toBe(0);
});
