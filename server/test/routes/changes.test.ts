import { expect, it } from 'vitest';
import {
  createLongHistory,
  createMeasurement,
  createProfile,
  getChanges,
} from '../support/fixtures.js';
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

it('paginates across tables in revision order, 1,000 items per page', async () => {
  const { client } = await signIn();
  const owner = await createProfile(client);
  const measurementIds = await createLongHistory(client, owner.id);
  const member = await createProfile(client);

  const firstPage = await getChanges(client);
  const lastPage = await getChanges(client, firstPage.nextCursor);

  expect(firstPage).toMatchObject({ nextCursor: '1000', hasMore: true, latestRevision: 1202 });
  expect(lastPage).toMatchObject({ nextCursor: '1202', hasMore: false });
  expect([...firstPage.items, ...lastPage.items].map((item) => item.id)).toEqual([
    owner.id,
    ...measurementIds,
    member.id,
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
