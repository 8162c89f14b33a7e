import {
  deleteMeasurement,
  insertMeasurement,
  insertMeasurements,
  moveMeasurement,
} from '@/services/database/measurements';
import { createProfile } from '@/services/database/profiles';

import { buildMeasurement, buildProfile } from '../../support/builders';
import type { TestClient } from '../../support/TestClient';
import { alex, priya, runOffline, startSyncedClient } from './syncFixture';

const backedUpRow = buildMeasurement(alex);
const sam = buildProfile({ name: 'Sam' });

/** Syncs `makeChanges`, then restores the server from a backup that has only `backedUpRow`. */
async function rollBackChanges(makeChanges: (client: TestClient) => Promise<unknown>) {
  const { api, account, client } = await startSyncedClient();
  await client.write(insertMeasurement, backedUpRow);
  await client.sync();
  const backup = account.createBackup();
  await makeChanges(client);
  await client.sync();
  account.restoreBackup(backup);
  return { api, account, client };
}

it('uploads a lost measurement after its lost profile', async () => {
  const measurement = buildMeasurement(sam);
  const { account, client } = await rollBackChanges(async (phone) => {
    await phone.write(createProfile, sam);
    await phone.write(insertMeasurement, measurement);
  });

  await client.sync();

  expect(account.findRow('measurement', measurement.id)).toMatchObject(measurement);
});

it('repeats a lost move', async () => {
  const { account, client } = await rollBackChanges((phone) =>
    phone.write(moveMeasurement, backedUpRow.id, priya.id),
  );

  await client.sync();

  expect(account.listRows('measurement')).toMatchObject([
    buildMeasurement(priya, { id: backedUpRow.id }),
  ]);
});

it('repeats a lost deletion', async () => {
  const { account, client } = await rollBackChanges((phone) =>
    phone.write(deleteMeasurement, backedUpRow.id),
  );

  await client.sync();

  expect(account.listRows('measurement')).toEqual([]);
});

it("pulls another phone's row whose revision is below the cursor", async () => {
  const { account, client } = await rollBackChanges((phone) =>
    phone.write(insertMeasurements, [buildMeasurement(alex), buildMeasurement(alex)]),
  );
  const measurement = buildMeasurement(priya);
  account.saveRow('measurement', measurement.id, measurement);

  await client.sync();

  expect(await client.listMeasurements()).toContainEqual(expect.objectContaining(measurement));
});

it('detects the rollback from the revision of an upload', async () => {
  const { account, client } = await rollBackChanges((phone) =>
    phone.write(insertMeasurement, buildMeasurement(alex)),
  );

  await client.write(insertMeasurement, buildMeasurement(alex));
  await client.sync();

  expect(account.listRows('measurement')).toHaveLength(3);
});

it('keeps a pending measurement with its lost profile', async () => {
  const { api, account, client } = await rollBackChanges((phone) =>
    phone.write(createProfile, sam),
  );
  const measurement = buildMeasurement(sam);
  await runOffline(api, client, () => client.write(insertMeasurement, measurement));

  await client.sync();

  expect(account.findRow('measurement', measurement.id)).toMatchObject({ profileId: sam.id });
});
