import { describe, expect, it } from 'vitest';
import { routes } from '../../src/routes/index.js';
import { createPost } from '../support/community.js';
import { populateAccount } from '../support/populateAccount.js';
import { getSampleRequest, sendRequest, type SampleRequest } from '../support/sampleRequests.js';
import { startTestServer } from '../support/testServer.js';

const { anonymousClient, createMember, signIn } = await startTestServer();
const { client } = await signIn();
const ids = await populateAccount(client, await createPost((await createMember()).client));

const EXTREME_VALUES = [
  null,
  '',
  -1,
  1e308,
  5e-324,
  Number.MAX_SAFE_INTEGER,
  '0000-01-01',
  '0000-01-01T00:00:00Z',
  '2026-02-30',
  "'$1\\",
  { nested: [{}] },
];

function listFields(sample: SampleRequest) {
  return (['params', 'query', 'body'] as const).flatMap((location) =>
    Object.keys(sample[location] ?? {}).map((name) => ({
      name,
      replaceValue: (value: unknown) => ({
        ...sample,
        [location]: { ...sample[location], [name]: value },
      }),
    })),
  );
}

describe.each(routes.filter((route) => route.params ?? route.query ?? route.body))(
  '$method $path',
  (route) => {
    const fields = listFields(getSampleRequest(route, ids));

    it.each(fields)('returns 400 naming $name if it is U+0000', async ({ name, replaceValue }) => {
      const { body } = await sendRequest(client, route, replaceValue('\0')).expect(400);

      expect(body.error).toEqual({
        code: 'invalid_request',
        message: expect.stringMatching(`^${name}`),
      });
    });

    it.each(fields)('returns no 5xx for extreme values of $name', async ({ replaceValue }) => {
      for (const value of EXTREME_VALUES) {
        const response = await sendRequest(client, route, replaceValue(value));

        expect(response.status, JSON.stringify(value)).toBeLessThan(500);
      }
    });
  },
);

describe('malformed requests', () => {
  it.each([
    ['truncated JSON', '{"email":', 400],
    ['an empty body', '', 400],
    ['deeply nested JSON', `{"email":${'['.repeat(10_000)}${']'.repeat(10_000)}}`, 400],
    ['an oversized body', JSON.stringify({ email: 'a'.repeat(40_000) }), 413],
  ])('rejects %s', async (_description, body, expectedStatus) => {
    await anonymousClient
      .post('/auth/start')
      .type('json')
      .send(body)
      .expect(expectedStatus, /"error"/);
  });

  it('rejects a lone surrogate in text', async () => {
    await client
      .put('/scale')
      .send({ name: '\ud800' })
      .expect(400, /name: Must not contain/);
  });

  it('rejects an unsupported charset', async () => {
    await anonymousClient
      .post('/auth/start')
      .type('application/json; charset=latin1')
      .send('{}')
      .expect(415, /unsupported_media_type/);
  });

  it('rejects a body that does not match its Content-Encoding', async () => {
    await anonymousClient.post('/auth/start').set('Content-Encoding', 'gzip').send({}).expect(400);
  });

  it('rejects invalid percent-encoding in the path', async () => {
    await client.delete('/goals/%E0%A4').expect(400, /path: /);
  });
});
