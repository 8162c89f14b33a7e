import { randomUUID } from 'node:crypto';

import { deletePost, listPosts } from '@/services/api/posts';
import { publishDraft } from '@/services/community/publishDraft';
import type { CommunityServices } from '@/services/community/types';

import { FakeApi } from '../../fakeApi/FakeApi';
import { createMember } from '../../support/communityMembers';
import { openTestDatabase } from '../../support/openTestDatabase';

const DRAFT = { text: 'First run', photos: ['b25l'] };

let api: FakeApi;
let services: CommunityServices;

beforeEach(async () => {
  api = new FakeApi();
  services = {
    httpClient: await createMember(api, 'Daniel'),
    database: await openTestDatabase(),
    createUuid: randomUUID,
  };
});

async function listServerPosts() {
  return (await listPosts(services.httpClient)).items;
}

async function publishDraftWithLostResponse() {
  api.dropNextResponse('POST /posts');
  await expect(publishDraft(services, DRAFT)).rejects.toMatchObject({ code: 'network_error' });
  return (await listServerPosts())[0];
}

it('trims the text', async () => {
  expect(await publishDraft(services, { ...DRAFT, text: ' First run\n' })).toMatchObject({
    text: 'First run',
    editedAt: null,
  });
});

it('creates a separate post for the next draft', async () => {
  await publishDraft(services, DRAFT);
  await publishDraft(services, DRAFT);

  expect(await listServerPosts()).toHaveLength(2);
});

it('publishes changed photos after a request that the server refused', async () => {
  api.failNextRequest('POST /posts', 400, 'invalid_image');
  await expect(publishDraft(services, DRAFT)).rejects.toMatchObject({ code: 'invalid_image' });

  await publishDraft(services, { ...DRAFT, photos: ['dHdv'] });

  expect(await listServerPosts()).toHaveLength(1);
});

describe('after a lost response', () => {
  it('does not post twice', async () => {
    const storedPost = await publishDraftWithLostResponse();

    await publishDraft(services, DRAFT);

    expect(await listServerPosts()).toEqual([storedPost]);
  });

  it('applies edited text to the stored post', async () => {
    const { id } = await publishDraftWithLostResponse();

    await publishDraft(services, { ...DRAFT, text: 'First 5 km run' });

    expect(await listServerPosts()).toMatchObject([{ id, text: 'First 5 km run' }]);
  });

  it('replaces the stored post when the photos changed', async () => {
    await publishDraftWithLostResponse();

    await publishDraft(services, { ...DRAFT, photos: ['b25l', 'dHdv'] });

    expect((await listServerPosts()).map((post) => post.photos.length)).toEqual([2]);
  });

  it('creates a new post when the stored post was deleted', async () => {
    const { id } = await publishDraftWithLostResponse();
    await deletePost(services.httpClient, id);

    await publishDraft(services, DRAFT);

    expect(await listServerPosts()).toMatchObject([{ text: DRAFT.text }]);
  });
});
