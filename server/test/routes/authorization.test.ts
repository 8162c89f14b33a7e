import { describe, expect, it } from 'vitest';
import { routes } from '../../src/routes/index.js';
import { createPost } from '../support/community.js';
import { dumpRows } from '../support/database.js';
import {
  getSampleRequest,
  populateAccount,
  PRIVATE_TEXT,
  privateRoutes,
  sendRequest,
} from '../support/sampleRequests.js';
import { startTestServer } from '../support/testServer.js';

const { anonymous, createMember, database, signIn } = await startTestServer();
const foreignPost = await createPost((await createMember()).client);
const owner = await signIn();
const ownerIds = await populateAccount(owner.client, foreignPost);

async function dumpOwnerRows() {
  return (await dumpRows(database)).filter((row) => row.includes(owner.account.id));
}

it('serves only the health check and sign-in without a token', () => {
  const publicPaths = routes.filter((route) => route.isPublic).map((route) => route.path);

  expect(publicPaths).toEqual(['/health', '/auth/start', '/auth/verify']);
});

describe.each(privateRoutes)('$method $path', (route) => {
  it('returns 401 without a token', async () => {
    const response = await sendRequest(anonymous, route, getSampleRequest(route, ownerIds));

    expect([response.status, response.body.error.code]).toEqual([401, 'unauthorized']);
  });

  it("neither reveals nor changes another account's data", async () => {
    const { client } = await signIn();
    const expectedRows = await dumpOwnerRows();

    const response = await sendRequest(client, route, getSampleRequest(route, ownerIds));

    expect([200, 201, 204, 403, 404]).toContain(response.status);
    expect(JSON.stringify(response.body)).not.toMatch(new RegExp(`${PRIVATE_TEXT}|${owner.email}`));
    expect(await dumpOwnerRows()).toEqual(expectedRows);
  });
});
