import { FakeApi } from '../../fakeApi/FakeApi';
import { buildProfile } from '../../support/builders';
import { TestClient } from '../../support/TestClient';

export const EMAIL = 'alex@example.com';
export const alex = buildProfile({ heightCm: 180 });
export const priya = buildProfile({ name: 'Priya', sex: 'female', heightCm: 165, isOwner: false });

const startedClients: TestClient[] = [];

afterEach(() => Promise.all(startedClients.splice(0).map((client) => client.stop())));

/** Returns a fake API whose account `EMAIL` has the profiles `alex` and `priya`. */
export function createSeededApi() {
  const api = new FakeApi();
  const account = api.getAccount(EMAIL);
  for (const profile of [alex, priya]) account.saveRow('profile', profile.id, profile);
  return { api, account };
}

/** Starts a signed-out client, which is stopped after the test. */
export async function startClient(api: FakeApi, tokenStore?: TestClient['tokenStore']) {
  const client = new TestClient(api.createHttpClient(), api, tokenStore);
  startedClients.push(client);
  await client.start();
  return client;
}

/** Returns a seeded API with an empty request log, and a client that has restored its account. */
export async function startSyncedClient() {
  const { api, account } = createSeededApi();
  const client = await startClient(api);
  await client.signIn(EMAIL);
  await client.sync();
  api.requests.length = 0;
  return { api, account, client };
}

/** Runs `task` while `api` is offline, and returns when the client's failed attempts have ended. */
export async function runOffline(api: FakeApi, client: TestClient, task: () => Promise<unknown>) {
  api.setOffline(true);
  await task();
  await client.sync();
  api.setOffline(false);
}

export function listWriteEndpoints(api: FakeApi) {
  return api.requests
    .map(({ endpoint }) => endpoint)
    .filter((endpoint) => !endpoint.startsWith('GET'));
}
