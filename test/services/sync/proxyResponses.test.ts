import { deleteMeasurement, insertMeasurement } from '@/services/database/measurements';

import { buildMeasurement } from '../../support/builders';
import { alex, startSyncedClient } from './syncFixture';

const measurement = buildMeasurement(alex);

describe.each([200, 403, 404, 410])('a proxy that answers every request with %i', (status) => {
  it('leaves a new row pending', async () => {
    const { api, client } = await startSyncedClient();
    api.setProxyStatus(status);

    await client.write(insertMeasurement, measurement);
    await client.sync();

    expect(await client.listMeasurements()).toMatchObject([{ syncState: 'pending' }]);
  });

  it('only delays a deletion', async () => {
    const { api, account, client } = await startSyncedClient();
    await client.write(insertMeasurement, measurement);
    await client.sync();
    api.setProxyStatus(status);
    await client.write(deleteMeasurement, measurement.id);
    await client.sync();

    api.setProxyStatus(null);
    await client.sync();

    expect(account.listRows('measurement')).toEqual([]);
  });
});

it('marks a row failed when a proxy blocks only its request', async () => {
  const { api, client } = await startSyncedClient();
  api.blockNextRequest('PUT /measurements', 403);

  await client.write(insertMeasurement, measurement);
  await client.sync();

  expect(await client.listMeasurements()).toMatchObject([
    { syncState: 'failed', syncError: 'unexpected_response' },
  ]);
});
