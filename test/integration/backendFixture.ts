import { randomUUID } from 'node:crypto';

import { startTestBackend, type TestBackend } from '../../dev/tools/testBackend';
import { NetworkedClient } from './NetworkedClient';

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

/** Runs the real server for the calling test file, and stops each test's clients after it. */
export function setUpBackend() {
  let backend: TestBackend;
  const startedClients: NetworkedClient[] = [];

  async function uninstallClients() {
    for (const client of startedClients.splice(0)) {
      await client.stop();
      client.network.deliverDelayedResponses();
      const { databaseProvider } = client;
      for (const name of databaseProvider.listFileNames())
        await databaseProvider.deleteDatabase(name);
    }
  }

  beforeAll(async () => {
    backend = await startTestBackend();
  });
  afterEach(uninstallClients);
  afterAll(() => backend?.stop());

  return {
    getBackend: () => backend,
    uninstallClients,

    /** Returns a new installation that has signed in as `email` and restored its data. */
    async startSyncedClient(email: string) {
      const client = new NetworkedClient(backend);
      startedClients.push(client);
      await client.start();
      await client.signIn(email);
      await client.network.waitUntilIdle();
      return client;
    },
  };
}
