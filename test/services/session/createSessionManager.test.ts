import { setImmediate as flushPromises } from 'node:timers/promises';

import { insertMeasurement } from '@/services/database/measurements';
import { getAccountFileName } from '@/services/database/openAccountDatabase';
import { listProfiles } from '@/services/database/profiles';
import {
  insertUnassignedReading,
  listUnassignedReadings,
} from '@/services/database/unassignedReadings';

import { buildMeasurement, buildReading } from '../../support/builders';
import { alex, createSeededApi, EMAIL, startClient, startSyncedClient } from '../sync/syncFixture';

const measurement = buildMeasurement(alex);

describe('restoreSession', () => {
  describe('on a new installation whose keychain has a token', () => {
    async function reinstallApp() {
      const { api, client: previousClient } = await startSyncedClient();
      return startClient(api, previousClient.tokenStore);
    }

    it('starts signed out', async () => {
      const client = await reinstallApp();

      expect(client.sessionState).toEqual({ status: 'signedOut', reason: null });
    });

    it('deletes the token', async () => {
      const client = await reinstallApp();

      expect(await client.tokenStore.getToken()).toBeNull();
    });
  });

  it('reports the stored sync status and then the session, while offline', async () => {
    const { api, client } = await startSyncedClient();
    api.setOffline(true);
    await client.write(insertMeasurement, measurement);
    await client.stop();
    client.reports.length = 0;

    await client.start();

    expect(client.reports.slice(0, 2)).toMatchObject([
      { pendingCount: 1, isRestoreComplete: true },
      { status: 'signedIn', session: { email: EMAIL } },
    ]);
  });
});

describe('signIn', () => {
  it('rejects a wrong code and stays signed out', async () => {
    const client = await startClient(createSeededApi().api);

    const signIn = client.sessionManager.signIn(EMAIL, '000000');

    await expect(signIn).rejects.toMatchObject({ status: 400, code: 'invalid_code' });
    expect(client.sessionState.status).toBe('signedOut');
  });

  it('reports an incomplete restore before the session', async () => {
    const client = await startClient(createSeededApi().api);

    await client.signIn(EMAIL);

    expect(client.reports.slice(1, 3)).toMatchObject([
      { isRestoreComplete: false },
      { status: 'signedIn' },
    ]);
  });
});

describe('signOut', () => {
  it('revokes the token', async () => {
    const { client } = await startSyncedClient();
    const headers = { Authorization: `Bearer ${client.session.token}` };

    await client.sessionManager.signOut();

    await expect(client.httpClient.get('/account', { headers })).rejects.toMatchObject({
      status: 401,
    });
  });

  it('persists across a restart while offline', async () => {
    const { api, client } = await startSyncedClient();
    api.setOffline(true);

    await client.sessionManager.signOut();
    await client.restart();

    expect(client.sessionState.status).toBe('signedOut');
  });

  it('deletes the database when everything is synced', async () => {
    const { client } = await startSyncedClient();

    await client.sessionManager.signOut();

    expect(client.databaseProvider.listFileNames()).toEqual(['device.db']);
  });

  it('keeps the database when it has a failed row', async () => {
    const { account, client } = await startSyncedClient();
    await client.write(insertMeasurement, { ...measurement, weightKg: 999 });
    await client.sync();

    await client.sessionManager.signOut();

    expect(client.databaseProvider.listFileNames()).toContain(getAccountFileName(account.id));
  });

  it('keeps an unassigned reading for the next sign-in', async () => {
    const { client } = await startSyncedClient();
    const reading = buildReading();
    await client.write(insertUnassignedReading, reading, new Date());

    await client.sessionManager.signOut();
    await client.signIn(EMAIL);

    expect(await client.read(listUnassignedReadings, new Date())).toMatchObject([reading]);
  });

  it('reports signedOut while the database is still open', async () => {
    const { client } = await startSyncedClient();
    const { database } = client.session;
    let lastRead;
    client.onSessionChange = () => (lastRead = database.read(listProfiles));

    await client.sessionManager.signOut();

    await expect(lastRead).resolves.toHaveLength(2);
  });
});

describe('a 401 response', () => {
  async function syncWithExpiredToken() {
    const { api, account, client } = await startSyncedClient();
    api.expireTokens();
    await client.sync();
    await flushPromises();
    return { account, client };
  }

  it('ends the session as expired', async () => {
    const { client } = await syncWithExpiredToken();

    expect(client.sessionState).toEqual({ status: 'signedOut', reason: 'expired' });
  });

  it('deletes the token', async () => {
    const { client } = await syncWithExpiredToken();

    expect(await client.tokenStore.getToken()).toBeNull();
  });

  it('keeps the database', async () => {
    const { account, client } = await syncWithExpiredToken();

    expect(client.databaseProvider.listFileNames()).toContain(getAccountFileName(account.id));
  });

  it('keeps the session when it comes from a proxy', async () => {
    const { api, client } = await startSyncedClient();
    api.setProxyStatus(401);

    await client.sync();
    await flushPromises();

    expect(client.sessionState.status).toBe('signedIn');
  });

  it('keeps the current session when it belongs to an earlier one', async () => {
    const { api, client } = await startSyncedClient();
    const pausedRequest = api.pauseNextRequest('GET /changes');
    void client.sync();
    const resumeRequest = await pausedRequest;
    await client.sessionManager.signOut();
    await client.signIn(EMAIL);

    resumeRequest();
    await flushPromises();

    expect(client.sessionState.status).toBe('signedIn');
  });
});

it('rejects a response that arrives after its session has ended', async () => {
  const { api, client } = await startSyncedClient();
  const pausedRequest = api.pauseNextRequest('GET /account');
  const request = client.httpClient.get('/account');
  const resumeRequest = await pausedRequest;
  api.failNextRequest('POST /auth/sign-out');
  await client.sessionManager.signOut();

  resumeRequest();

  await expect(request).rejects.toMatchObject({ code: 'session_ended' });
});
