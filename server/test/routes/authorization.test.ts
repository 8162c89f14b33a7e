import { describe, expect, it } from 'vitest';
import type { Route } from '../../src/http/route.js';
import { routes } from '../../src/routes/index.js';
import { createPost } from '../support/community.js';
import { dumpRows } from '../support/database.js';
import { populateAccount, PRIVATE_TEXT } from '../support/populateAccount.js';
import { getSampleRequest, sendRequest } from '../support/sampleRequests.js';
import { startTestServer } from '../support/testServer.js';

const { anonymousClient, createMember, database, signIn } = await startTestServer();
const foreignPost = await createPost((await createMember()).client);
const owner = await signIn();
const ownerIds = await populateAccount(owner.client, foreignPost);

async function dumpOwnerRows() {
  return (await dumpRows(database)).filter((row) => row.includes(owner.account.id));
}

/** Sends a request with the owner's ids, and fails unless it reaches the handler. */
async function sendFromAnotherAccount(route: Route) {
  const { client } = await signIn();
  const response = await sendRequest(client, route, getSampleRequest(route, ownerIds));
  expect([200, 201, 204, 403, 404]).toContain(response.status);
  return response;
}

it('serves only the health check and sign-in without a token', () => {
  const publicPaths = routes.filter((route) => route.isPublic).map((route) => route.path);

  expect(publicPaths).toEqual(['/health', '/auth/start', '/auth/verify']);
});

describe.each(routes.filter((route) => !route.isPublic))('$method $path', (route) => {
  it('returns 401 without a token', async () => {
    const response = await sendRequest(anonymousClient, route, getSampleRequest(route, ownerIds));

    expect([response.status, response.body.error.code]).toEqual([401, 'unauthorized']);
  });

  it("does not reveal another account's data", async () => {
    const response = await sendFromAnotherAccount(route);

    expect(JSON.stringify(response.body)).not.toMatch(new RegExp(`${PRIVATE_TEXT}|${owner.email}`));
  });

  it("does not change another account's data", async () => {
    const expectedRows = await dumpOwnerRows();

    await sendFromAnotherAccount(route);

    expect(await dumpOwnerRows()).toEqual(expectedRows);
  });
});
