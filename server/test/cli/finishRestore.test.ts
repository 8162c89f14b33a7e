import { expect, it } from 'vitest';
import { AccountModel } from '../../src/models/account.js';
import { MeasurementModel } from '../../src/models/measurement.js';
import { createMeasurement, getChanges } from '../support/healthData.js';
import { setUpOperator } from '../support/operator.js';
import { startTestServer } from '../support/testServer.js';

const { createMember, database, signIn } = await startTestServer();
const { runOperator } = await setUpOperator(database);

type Member = Awaited<ReturnType<typeof createMember>>;

/** Reverts the account to its state after `createMember`, and returns a newly signed-in client. */
async function restoreBackup({ account, email, profile }: Member) {
  await MeasurementModel.destroy({ where: { accountId: account.id } });
  await AccountModel.update({ revision: profile.revision }, { where: { id: account.id } });
  await runOperator('finish-restore');
  return (await signIn(email)).client;
}

it('makes a new write visible to a cursor from after the backup', async () => {
  const member = await createMember();
  const { revision: cursor } = await createMeasurement(member.client, member.profile.id);

  const client = await restoreBackup(member);
  const measurement = await createMeasurement(client, member.profile.id);

  expect((await getChanges(client, cursor)).items).toMatchObject([
    { row: member.profile },
    { row: measurement },
  ]);
});

it('makes a new write visible to a cursor from an earlier restore of the backup', async () => {
  const member = await createMember();
  const { revision: cursor } = await createMeasurement(
    await restoreBackup(member),
    member.profile.id,
  );

  const client = await restoreBackup(member);
  const measurement = await createMeasurement(client, member.profile.id);

  expect((await getChanges(client, cursor)).items).toMatchObject([
    { row: member.profile },
    { row: measurement },
  ]);
});

it('revokes the sessions of the backup', async () => {
  const { client } = await signIn();

  await runOperator('finish-restore');

  await client.get('/account').expect(401);
});

it('reports a cursor from after the backup as lost', async () => {
  const member = await createMember();
  const { revision: cursor } = await createMeasurement(member.client, member.profile.id);

  const client = await restoreBackup(member);

  expect((await getChanges(client, cursor)).isCursorLost).toBe(true);
});

it('accepts a cursor from before the backup', async () => {
  const member = await createMember();

  const client = await restoreBackup(member);

  expect((await getChanges(client, member.profile.revision)).isCursorLost).toBe(false);
});

it('accepts a cursor from after the restore', async () => {
  const client = await restoreBackup(await createMember());
  const { nextCursor } = await getChanges(client);

  expect((await getChanges(client, Number(nextCursor))).isCursorLost).toBe(false);
});
