import { QueryTypes } from 'sequelize';
import { describe, expect, it } from 'vitest';
import type { Post } from '../../src/schemas/post.js';
import { hashEmail, hashIpAddress } from '../../src/services/hashing.js';
import { replaceProducts } from '../../src/services/products.js';
import { createPost } from '../support/community.js';
import { dumpRows } from '../support/database.js';
import { PRODUCT } from '../support/fixtures.js';
import { populateAccount } from '../support/populateAccount.js';
import { registerPushToken } from '../support/push.js';
import { startTestServer } from '../support/testServer.js';

const { context, createMember, database, requestCode, signIn } = await startTestServer();
await replaceProducts(database, [PRODUCT]);

/** The IP address counter belongs to no account and changes at every sign-in. */
async function dumpRowsWithoutIpCounter() {
  const ipHash = hashIpAddress(context.config, '127.0.0.1');
  return (await dumpRows(database)).filter((row) => !row.includes(ipHash));
}

/** The author has a push token, so a like or a comment leaves a job in the queue. */
async function createForeignPost() {
  const { client } = await createMember();
  await registerPushToken(client);
  return createPost(client);
}

async function createPopulatedAccount(foreignPost?: Post) {
  const user = await signIn();
  await populateAccount(user.client, foreignPost ?? (await createForeignPost()));
  await requestCode(user.email);
  return user;
}

describe('GET /account', () => {
  it('returns the account of the token', async () => {
    const { client, account, email } = await signIn();

    await client
      .get('/account')
      .expect(200, { ...account, authSubject: email, pairedScaleId: null });
  });
});

describe('DELETE /account', () => {
  it('is tested with a row in every table', async () => {
    await createPopulatedAccount();
    const rows = await dumpRows(database);

    const tables = await database.query<{ name: string }>(
      "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'",
      { type: QueryTypes.SELECT },
    );

    const emptyTables = tables.filter(
      ({ name }) => !rows.some((row) => row.startsWith(`public.${name} `)),
    );
    expect(emptyTables).toEqual([]);
  });

  it('restores every table to its state before the account existed', async () => {
    const foreignPost = await createForeignPost();
    await createPopulatedAccount(foreignPost);
    const expectedRows = await dumpRowsWithoutIpCounter();
    const { client } = await createPopulatedAccount(foreignPost);

    await client.delete('/account').expect(204);

    expect(await dumpRowsWithoutIpCounter()).toEqual(expectedRows);
  });

  it('keeps neither the address nor its hash', async () => {
    const { client, email } = await createPopulatedAccount();

    await client.delete('/account').expect(204);

    const dump = (await dumpRows(database)).join();
    expect(dump).not.toContain(email);
    expect(dump).not.toContain(hashEmail(context.config, email));
  });

  it('revokes the sessions of other phones', async () => {
    const firstSession = await signIn();
    const secondSession = await signIn(firstSession.email);

    await firstSession.client.delete('/account').expect(204);

    await secondSession.client.get('/changes').expect(401);
  });
});
