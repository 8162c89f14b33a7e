import { expect, it } from 'vitest';
import {
  createMultiPageHistory,
  createMeasurement,
  createProfile,
  getChanges,
} from '../support/healthData.js';
import { startTestServer } from '../support/testServer.js';

const { signIn } = await startTestServer();

it('returns no items if the cursor is current', async () => {
  const { client } = await signIn();
  await createProfile(client);

  expect(await getChanges(client, 1)).toEqual({
    items: [],
    nextCursor: '1',
    hasMore: false,
    latestRevision: 1,
    isCursorLost: false,
  });
});

it('returns every row if the cursor is ahead of the revision counter', async () => {
  const { client } = await signIn();
  const profile = await createProfile(client);

  expect(await getChanges(client, 50)).toMatchObject({
    items: [{ row: profile }],
    nextCursor: '1',
  });
});

it('returns 1,000 items per page', async () => {
  const { client } = await signIn();
  await createMultiPageHistory(client, (await createProfile(client)).id);

  const firstPage = await getChanges(client);
  const lastPage = await getChanges(client, firstPage.nextCursor);

  expect(firstPage).toMatchObject({ nextCursor: '1000', hasMore: true, latestRevision: 1201 });
  expect(lastPage).toMatchObject({ nextCursor: '1201', hasMore: false });
});

it('keeps the revision order across tables and pages', async () => {
  const { client } = await signIn();
  const firstProfile = await createProfile(client);
  const measurementIds = await createMultiPageHistory(client, firstProfile.id);
  const secondProfile = await createProfile(client);

  const firstPage = await getChanges(client);
  const lastPage = await getChanges(client, firstPage.nextCursor);

  expect([...firstPage.items, ...lastPage.items].map((item) => item.id)).toEqual([
    firstProfile.id,
    ...measurementIds,
    secondProfile.id,
  ]);
});

it('skips no row while other requests write concurrently', async () => {
  const { client } = await signIn();
  const profile = await createProfile(client);
  const receivedIds: string[] = [];
  let cursor = String(profile.revision);
  async function pullChanges() {
    const page = await getChanges(client, cursor);
    receivedIds.push(...page.items.map((item) => item.id));
    cursor = page.nextCursor;
  }

  let isWriting = true;
  const writes = Promise.all(
    Array.from({ length: 100 }, () => createMeasurement(client, profile.id)),
  ).finally(() => (isWriting = false));
  while (isWriting) await pullChanges();
  await pullChanges();

  expect(receivedIds.sort()).toEqual((await writes).map((measurement) => measurement.id).sort());
});
