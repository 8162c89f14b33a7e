import supertest from 'supertest';
import { expect, it } from 'vitest';
import { z } from 'zod';
import { createApp } from '../../src/app.js';
import { generateOpenApiJson } from '../../src/http/openApi.js';
import { definePublicRoute } from '../../src/http/route.js';
import { createPost } from '../support/community.js';
import { populateAccount } from '../support/populateAccount.js';
import { startTestServer } from '../support/testServer.js';

const { anonymousClient, context, createMember, signIn } = await startTestServer();

const IMAGE_BYTES = Buffer.from([0xff, 0xd8, 0xff]);
const binaryRoute = definePublicRoute({
  method: 'get',
  path: '/image',
  operationId: 'getImage',
  summary: 'Read an image',
  response: z.instanceof(Buffer),
  binaryContentType: 'image/jpeg',
  cacheControl: 'private, max-age=3600',
  handle: () => Promise.resolve(IMAGE_BYTES),
});

it('forbids caching by default', async () => {
  await anonymousClient.get('/health').expect('Cache-Control', 'no-store');
});

it('sets security headers', async () => {
  await anonymousClient.get('/health').expect('X-Content-Type-Options', 'nosniff');
});

it('compresses large responses', async () => {
  const { client } = await signIn();
  await populateAccount(client, await createPost((await createMember()).client));

  await client.get('/changes').set('Accept-Encoding', 'gzip').expect('Content-Encoding', 'gzip');
});

it('returns not_found in the error format for an unknown route', async () => {
  const { body } = await anonymousClient.get('/unknown').expect(404);

  expect(body).toEqual({ error: { code: 'not_found', message: expect.any(String) } });
});

it('sends a binary response with its declared headers', async () => {
  await supertest(createApp(context, [binaryRoute]))
    .get('/image')
    .expect('Content-Type', 'image/jpeg')
    .expect('Cache-Control', 'private, max-age=3600')
    .expect(200, IMAGE_BYTES);
});

it('documents the media type of a binary response', () => {
  const { paths } = JSON.parse(generateOpenApiJson([binaryRoute]));

  expect(Object.keys(paths['/image'].get.responses[200].content)).toEqual(['image/jpeg']);
});
