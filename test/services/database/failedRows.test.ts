import {
  listFailedMeasurements,
  listFailedRows,
  retryAllFailedRows,
} from '@/services/database/failedRows';
import { insertMeasurement, insertMeasurements } from '@/services/database/measurements';
import { updateProfile } from '@/services/database/profiles';

import { buildMeasurement } from '../../support/builders';
import { alex, startSyncedClient } from '../sync/syncFixture';

it('lists the newest refused measurements, up to maxCount', async () => {
  const { client } = await startSyncedClient();
  const olderRow = buildMeasurement(alex, { weightKg: 999, takenAt: '2026-05-01T07:00:00.000Z' });
  const newerRow = buildMeasurement(alex, { weightKg: 999, takenAt: '2026-05-02T07:00:00.000Z' });
  const validRow = buildMeasurement(alex, { takenAt: '2026-05-03T07:00:00.000Z' });
  await client.write(insertMeasurements, [olderRow, newerRow, validRow]);
  await client.sync();

  expect(await client.read(listFailedMeasurements, 1)).toMatchObject([{ id: newerRow.id }]);
});

it('retries the failed rows of every table', async () => {
  const { api, client } = await startSyncedClient();
  api.failNextRequest('PUT /profiles', 400, 'invalid_request');
  api.failNextRequest('PUT /measurements', 400, 'invalid_request');
  await client.write(updateProfile, alex.id, { name: 'Alexander' });
  await client.write(insertMeasurement, buildMeasurement(alex));
  await client.sync();
  expect(await client.read(listFailedRows)).toHaveLength(2);

  await client.write(retryAllFailedRows);
  await client.sync();

  expect(client.syncStatus).toMatchObject({ pendingCount: 0, failedCount: 0 });
});
