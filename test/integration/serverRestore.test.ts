import { insertMeasurement } from '@/services/database/measurements';
import { createProfile } from '@/services/database/profiles';

import { runOperatorCommand } from '../../dev/tools/apiServer';
import { queryDatabase } from '../../dev/tools/postgres';
import { buildMeasurement, buildProfile } from '../support/builders';
import { generateEmail, setUpBackend } from './backendFixture';

const { getBackend, startSyncedClient } = setUpBackend();

it('uploads a measurement again after the server is restored from an older backup', async () => {
  const { databaseUrl } = getBackend();
  const email = generateEmail();
  const owner = buildProfile();
  const measurement = buildMeasurement(owner);
  const client = await startSyncedClient(email);
  await client.write(createProfile, owner);
  await client.sync();
  const [backup] = await queryDatabase(databaseUrl, 'SELECT revision FROM accounts');
  await client.write(insertMeasurement, measurement);
  await client.sync();

  await queryDatabase(databaseUrl, 'DELETE FROM measurements');
  await queryDatabase(databaseUrl, 'UPDATE accounts SET revision = $1', [backup.revision]);
  await runOperatorCommand(databaseUrl, ['finish-restore']);
  // The restore revoked the session, so this attempt ends it with a 401.
  await client.sync();
  await client.signIn(email);
  await client.sync();

  expect(await queryDatabase(databaseUrl, 'SELECT id FROM measurements')).toEqual([
    { id: measurement.id },
  ]);
});
