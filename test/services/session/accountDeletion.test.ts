import { setImmediate as flushPromises } from 'node:timers/promises';

import { addDays } from 'date-fns/addDays';

import { insertMeasurement } from '@/services/database/measurements';
import { getAccountFileName } from '@/services/database/openAccountDatabase';
import { listProfiles } from '@/services/database/profiles';

import { buildMeasurement } from '../../support/builders';
import type { TestClient } from '../../support/TestClient';
import { alex, EMAIL, startSyncedClient } from '../sync/syncFixture';

const measurement = buildMeasurement(alex);

function attemptDeletion(client: TestClient) {
  return expect(client.sessionManager.deleteAccount()).rejects.toThrow();
}

async function syncUntilSignedOut(client: TestClient) {
  await client.sync();
  await flushPromises();
}

afterEach(() => jest.restoreAllMocks());

describe('deleteAccount', () => {
  it('deletes the database, unsynced rows included', async () => {
    const { client } = await startSyncedClient();
    await client.write(insertMeasurement, { ...measurement, weightKg: 999 });

    await client.sessionManager.deleteAccount();

    expect(client.sessionState).toEqual({ status: 'signedOut', reason: 'accountDeleted' });
    expect(client.databaseProvider.listFileNames()).toEqual(['device.db']);
  });

  it('deletes the database even if the keychain fails', async () => {
    const { client } = await startSyncedClient();
    jest.spyOn(client.tokenStore, 'deleteToken').mockRejectedValue(new Error('Keychain error'));

    await expect(client.sessionManager.deleteAccount()).rejects.toThrow('Keychain error');

    expect(client.databaseProvider.listFileNames()).toEqual(['device.db']);
  });

  it("does not accept a captive portal's page as confirmation", async () => {
    const { api, client } = await startSyncedClient();
    api.setProxyStatus(200);

    const deletion = client.sessionManager.deleteAccount();

    await expect(deletion).rejects.toMatchObject({ code: 'unexpected_response' });
  });

  it('keeps the session and its data when the server does not confirm', async () => {
    const { api, client } = await startSyncedClient();
    api.failNextRequest('DELETE /account');

    await expect(client.sessionManager.deleteAccount()).rejects.toMatchObject({ status: 500 });

    expect(await client.read(listProfiles)).toHaveLength(2);
  });
});

describe('a deletion whose response is lost', () => {
  async function deleteAccountWithLostResponse() {
    const { api, account, client } = await startSyncedClient();
    api.dropNextResponse('DELETE /account');
    await attemptDeletion(client);
    return { account, client };
  }

  it.each([
    ['a sync', (client: TestClient) => client.sync()],
    ['a second attempt', attemptDeletion],
    ['a restart', (client: TestClient) => client.restart()],
  ])('deletes the database at the 401 of %s', async (_description, sendRequest) => {
    const { client } = await deleteAccountWithLostResponse();

    await sendRequest(client);
    await flushPromises();

    expect(client.sessionState).toEqual({ status: 'signedOut', reason: 'accountPresumedDeleted' });
    expect(client.databaseProvider.listFileNames()).toEqual(['device.db']);
  });

  it('deletes a database with unsynced rows once the address belongs to a new account', async () => {
    const { account, client } = await deleteAccountWithLostResponse();
    await client.write(insertMeasurement, measurement);
    await syncUntilSignedOut(client);

    await client.signIn(EMAIL);

    expect(client.databaseProvider.listFileNames()).not.toContain(getAccountFileName(account.id));
  });
});

describe('a deletion that the server did not execute', () => {
  it('keeps unsynced rows across a 401 and uploads them at the next sign-in', async () => {
    const { api, account, client } = await startSyncedClient();
    api.setOffline(true);
    await client.write(insertMeasurement, measurement);
    await attemptDeletion(client);
    api.expireTokens();
    api.setOffline(false);
    await syncUntilSignedOut(client);

    await client.signIn(EMAIL);
    await client.sync();

    expect(account.listRows('measurement')).toMatchObject([{ id: measurement.id }]);
  });

  it('ends the session as expired if the request itself gets a 401', async () => {
    const { api, client } = await startSyncedClient();
    api.expireTokens();

    await attemptDeletion(client);
    await flushPromises();

    expect(client.sessionState).toEqual({ status: 'signedOut', reason: 'expired' });
  });

  it('ends the session as expired at a 401 after the idle timeout', async () => {
    const { api, client } = await startSyncedClient();
    api.failNextRequest('DELETE /account');
    await attemptDeletion(client);
    jest.spyOn(Date, 'now').mockReturnValue(addDays(new Date(), 181).getTime());
    api.expireTokens();

    await syncUntilSignedOut(client);

    expect(client.sessionState).toEqual({ status: 'signedOut', reason: 'expired' });
  });
});
