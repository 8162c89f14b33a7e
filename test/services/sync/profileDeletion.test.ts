import { createGoal } from '@/services/database/goals';
import {
  insertMeasurement,
  moveMeasurement,
  setMeasurementNote,
} from '@/services/database/measurements';
import { deleteProfile, updateProfile } from '@/services/database/profiles';
import { assignReading, listUnassignedReadings } from '@/services/database/unassignedReadings';

import { buildGoal, buildMeasurement, buildReading } from '../../support/builders';
import { alex, listWriteEndpoints, priya, runOffline, startSyncedClient } from './syncFixture';

const reading = buildReading();
const alexMeasurement = buildMeasurement(alex, reading);
const priyaMeasurement = buildMeasurement(priya, reading);

describe('a profile deleted on this phone', () => {
  it('leaves the deletion of its measurements to the server', async () => {
    const { api, account, client } = await startSyncedClient();
    account.saveRow('measurement', reading.id, priyaMeasurement);
    await client.sync();

    await client.write(deleteProfile, priya.id);
    await client.sync();

    expect(listWriteEndpoints(api)).toEqual([`DELETE /profiles/${priya.id}`]);
    expect(account.listRows('measurement')).toEqual([]);
  });

  it('keeps a measurement that another phone has moved out of it', async () => {
    const { account, client } = await startSyncedClient();
    account.saveRow('measurement', reading.id, priyaMeasurement);
    await client.sync();
    account.saveRow('measurement', reading.id, alexMeasurement);

    await client.write(deleteProfile, priya.id);
    await client.sync();

    expect(await client.listMeasurements()).toMatchObject([alexMeasurement]);
  });

  it('reaches the server after an earlier edit of it has conflicted', async () => {
    const { api, account, client } = await startSyncedClient();
    account.saveRow('profile', priya.id, { ...priya, heightCm: 166 });
    await runOffline(api, client, async () => {
      await client.write(updateProfile, priya.id, { name: 'Pri' });
      await client.write(deleteProfile, priya.id);
    });

    await client.sync();

    expect(account.findRow('profile', priya.id)).toBeNull();
  });

  it('leaves no unassigned reading when another phone deleted it too', async () => {
    const { api, account, client } = await startSyncedClient();
    account.deleteRow('profile', priya.id);
    await runOffline(api, client, async () => {
      await client.write(insertMeasurement, priyaMeasurement);
      await client.write(deleteProfile, priya.id);
    });

    await client.sync();

    expect(await client.read(listUnassignedReadings, new Date())).toEqual([]);
  });
});

describe('a profile deleted on another phone', () => {
  async function startClientAfterDeletion() {
    const fixture = await startSyncedClient();
    fixture.account.deleteRow('profile', priya.id);
    return fixture;
  }

  it('turns its unsent measurement into an unassigned reading', async () => {
    const { client } = await startClientAfterDeletion();

    await client.write(insertMeasurement, priyaMeasurement);
    await client.sync();

    expect(await client.read(listUnassignedReadings, new Date())).toMatchObject([reading]);
    expect(client.syncStatus).toMatchObject({ pendingCount: 0, failedCount: 0 });
  });

  it('lets that reading be assigned to another profile', async () => {
    const { account, client } = await startClientAfterDeletion();
    await client.write(insertMeasurement, priyaMeasurement);
    await client.sync();

    await client.write(assignReading, reading.id, alex);
    await client.sync();

    expect(account.listRows('measurement')).toMatchObject([alexMeasurement]);
  });

  it('reverts the move of a measurement into it, keeping the other edits', async () => {
    const { api, account, client } = await startSyncedClient();
    account.saveRow('measurement', reading.id, alexMeasurement);
    await client.sync();
    account.deleteRow('profile', priya.id);
    await runOffline(api, client, async () => {
      await client.write(moveMeasurement, reading.id, priya.id);
      await client.write(setMeasurementNote, reading.id, 'Kept');
    });

    await client.sync();

    expect(await client.listMeasurements()).toMatchObject([
      { ...alexMeasurement, note: 'Kept', syncState: 'synced' },
    ]);
  });

  it('discards its unsent goal', async () => {
    const { client } = await startClientAfterDeletion();

    await client.write(createGoal, buildGoal(priya));
    await client.sync();

    expect(client.syncStatus).toMatchObject({ pendingCount: 0, failedCount: 0 });
  });
});
