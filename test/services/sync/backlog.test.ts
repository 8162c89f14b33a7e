import { MAX_BATCH_SIZE } from '@/services/api/measurements';
import { insertMeasurements } from '@/services/database/measurements';
import { readStoredSyncStatus } from '@/services/sync/readStoredSyncStatus';

import { buildMeasurement } from '../../support/builders';
import { alex, startSyncedClient } from './syncFixture';

async function uploadBatches(batchCount: number) {
  const { client } = await startSyncedClient();
  const read = jest.spyOn(client.session.database, 'read');
  const rows = Array.from({ length: batchCount * MAX_BATCH_SIZE }, () => buildMeasurement(alex));
  client.reports.length = 0;
  await client.write(insertMeasurements, rows);
  await client.sync();
  const statusReads = read.mock.calls.filter(([task]) => task === readStoredSyncStatus);
  return { reports: client.reports, statusReadCount: statusReads.length };
}

it('counts the outbox equally often for any number of batches', async () => {
  const smallUpload = await uploadBatches(2);
  const largeUpload = await uploadBatches(4);

  expect(largeUpload.statusReadCount).toBe(smallUpload.statusReadCount);
});

it('reports the remaining rows after each batch', async () => {
  const { reports } = await uploadBatches(3);

  expect(reports).toMatchObject([1500, 1000, 500, 0].map((pendingCount) => ({ pendingCount })));
});
