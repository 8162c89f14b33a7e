import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { request } from 'undici';
import { beforeAll, describe, expect, it } from 'vitest';
import type { Route } from '../../src/http/route.js';
import { routes } from '../../src/routes/index.js';
import { errorResponseSchema } from '../../src/schemas/error.js';
import { createPost } from '../support/community.js';
import { listDocumentedFields } from '../support/openApiFields.js';
import { populateAccount } from '../support/populateAccount.js';
import { CORRUPTIONS } from '../support/requestCorruptions.js';
import {
  applyMutation,
  createMutationArbitrary,
  serializeRequest,
} from '../support/requestMutations.js';
import { getSampleRequest } from '../support/sampleRequests.js';
import { startTestServer } from '../support/testServer.js';

const REQUEST_COUNT = Number(process.env.FUZZ_REQUEST_COUNT ?? 40);
const SEED = Number(process.env.FUZZ_SEED ?? 1);
const TIMEOUT_MS = 30_000 + REQUEST_COUNT * 500;
const TOKEN_REVOKING_OPERATION_IDS = ['signOut', 'deleteAccount'];

const { createMember, database, signIn, url } = await startTestServer();

async function createPopulatedAccount() {
  const { client, token } = await signIn();
  const foreignPost = await createPost((await createMember()).client);
  return { token, ids: await populateAccount(client, foreignPost) };
}

type PopulatedAccount = Awaited<ReturnType<typeof createPopulatedAccount>>;

/** A new `id` in the body makes the request an insertion instead of a retry. */
function buildSample(route: Route, { ids }: PopulatedAccount) {
  const sample = getSampleRequest(route, ids);
  return sample.body?.id ? { ...sample, body: { ...sample.body, id: randomUUID() } } : sample;
}

async function expectSuccessOrClientError(
  route: Route,
  token: string,
  { path, body, headers }: { path: string; body?: string | Buffer; headers?: object },
) {
  // A 429 would keep the input from reaching the handler's queries.
  await database.query('DELETE FROM rate_limits');
  const response = await request(url + path, {
    method: route.method.toUpperCase(),
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json', ...headers },
    body,
    // On a closing connection, a response that precedes the end of `body` can cause EPIPE.
    reset: false,
  });
  const text = await response.body.text();

  expect(response.statusCode).toBeLessThan(500);
  if (response.statusCode >= 400) errorResponseSchema.parse(JSON.parse(text));
}

describe('a malformed field', () => {
  it.each(routes.filter((route) => listDocumentedFields(route).length > 0))(
    'causes no server error on $method $path',
    async (route) => {
      const account = await createPopulatedAccount();

      const property = fc.asyncProperty(createMutationArbitrary(route), (mutation) => {
        const malformedRequest = applyMutation(route, buildSample(route, account), mutation);
        return expectSuccessOrClientError(route, account.token, malformedRequest);
      });

      await fc.assert(property, { seed: SEED, numRuns: REQUEST_COUNT });
    },
    TIMEOUT_MS,
  );
});

describe.each(Object.entries(CORRUPTIONS))('%s', (_name, { pathSuffix = '', ...overrides }) => {
  let account: PopulatedAccount;

  beforeAll(async () => {
    account = await createPopulatedAccount();
  });

  it.each(routes)('causes no server error on $method $path', async (route) => {
    const revokesToken = TOKEN_REVOKING_OPERATION_IDS.includes(route.operationId);
    const { token } = revokesToken ? await signIn() : account;
    const { path, body } = serializeRequest(route, buildSample(route, account));

    await expectSuccessOrClientError(route, token, { path: path + pathSuffix, body, ...overrides });
  });
});
