import { createGoal } from '@/services/database/goals';
import {
  deleteMeasurement,
  insertMeasurement,
  insertMeasurements,
  setMeasurementNote,
} from '@/services/database/measurements';
import { setPairedScale } from '@/services/database/pairedScale';
import { createProfile } from '@/services/database/profiles';

import { queryDatabase } from '../../dev/tools/postgres';
import { buildGoal, buildMeasurement, buildProfile, buildScale } from '../support/builders';
import { generateEmail, setUpBackend } from './backendFixture';
import { readClientData } from './readClientData';

const { getBackend, startSyncedClient } = setUpBackend();

const owner = buildProfile();
let email;
let client;
let measurement;

beforeEach(async () => {
  email = generateEmail();
  measurement = buildMeasurement(owner);
  client = await startSyncedClient(email);
  await client.write(createProfile, owner);
  await client.syncAndDisconnect();
});

/** Returns the rows of `measurement` in PostgreSQL, in any account. */
function selectServerRows() {
  const sql = 'SELECT weight_kg, impedance_ohm FROM measurements WHERE id = $1';
  return queryDatabase(getBackend().databaseUrl, sql, [measurement.id]);
}

it('restores 4 profiles, 2 goals and 1,800 measurements on a clean installation', async () => {
  const members = ['Priya', 'Sam', 'Mia'].map((name) => buildProfile({ name }));
  const history = [owner, ...members].flatMap((profile) =>
    Array.from({ length: 450 }, (_, dayIndex) =>
      buildMeasurement(profile, {
        takenAt: new Date(Date.UTC(2025, 0, dayIndex, 7)).toISOString(),
        utcOffsetMinutes: -300,
        weightKg: (6000 + dayIndex * 3) / 100,
      }),
    ),
  );
  for (const member of members) await client.write(createProfile, member);
  await client.write(createGoal, buildGoal(owner));
  await client.write(createGoal, buildGoal(members[0], { targetDate: '2027-06-01' }));
  await client.write(setPairedScale, buildScale());
  await client.write(insertMeasurements, history);
  await client.syncAndDisconnect();

  const restoredData = await readClientData(await startSyncedClient(email));

  expect(restoredData.measurements).toHaveLength(1800);
  expect(restoredData).toEqual(await readClientData(client));
  expect(restoredData.profiles.filter(({ isOwner }) => isOwner)).toMatchObject([{ id: owner.id }]);
});

describe('a weigh-in that two phones receive', () => {
  let secondClient;

  beforeEach(async () => {
    secondClient = await startSyncedClient(email);
    secondClient.network.isOnline = false;
    const weightOnly = buildMeasurement(owner, { id: measurement.id, impedanceOhm: null });
    await client.write(insertMeasurement, weightOnly);
    await secondClient.write(insertMeasurement, measurement);
    for (const phone of [client, secondClient, client]) await phone.syncAndDisconnect();
  });

  it('becomes one record with its impedance', async () => {
    expect(await selectServerRows()).toEqual([{ weight_kg: 72.4, impedance_ohm: 512 }]);
    expect(await client.listMeasurements()).toMatchObject([measurement]);
    expect(await secondClient.listMeasurements()).toMatchObject([measurement]);
  });

  it('stays deleted when the phone that was offline reconnects with an edit', async () => {
    await secondClient.write(setMeasurementNote, measurement.id, 'Written offline');
    await client.write(deleteMeasurement, measurement.id);

    for (const phone of [client, secondClient, client]) await phone.syncAndDisconnect();

    expect(await selectServerRows()).toEqual([]);
    expect(await client.listMeasurements()).toEqual([]);
    expect(await secondClient.listMeasurements()).toEqual([]);
  });
});

describe.each([
  ['a 401', 'expired', () => client.expireSession()],
  ['a sign-out', 'signedOut', () => client.sessionManager.signOut()],
])('a measurement that is pending at %s', (_, reason, endSession) => {
  beforeEach(async () => {
    await client.write(insertMeasurement, measurement);
    await client.network.waitUntilIdle();
    await endSession();
    client.network.isOnline = true;
  });

  it('is uploaded after signing in again', async () => {
    expect(client.sessionState).toEqual({ status: 'signedOut', reason });
    expect(await selectServerRows()).toEqual([]);

    await client.signIn(email);
    await client.network.waitUntilIdle();

    expect(await selectServerRows()).toHaveLength(1);
  });

  it('is neither shown nor uploaded by another account', async () => {
    await client.signIn(generateEmail());
    await client.network.waitUntilIdle();

    expect(await readClientData(client)).toMatchObject({ profiles: [], measurements: [] });
    expect(await selectServerRows()).toEqual([]);
  });
});
