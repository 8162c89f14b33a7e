import { createHttpClient } from '@/services/api/createHttpClient';
import { createPost } from '@/services/api/posts';
import { listProducts } from '@/services/api/products';
import { putPushToken } from '@/services/api/pushToken';

import { FakeApi } from '../../fakeApi/FakeApi';
import { setUpBackend } from '../backendFixture';
import { describeCommentContract } from './commentContract';
import { buildPostInput, expectApiError, signInMember } from './communityFixture';
import { describeModerationContract } from './moderationContract';
import { describePostContract } from './postContract';

const { getBackend } = setUpBackend();
const fakeApi = new FakeApi();

function createServerMember() {
  return signInMember(createHttpClient(getBackend().apiUrl), getBackend());
}

describe.each([
  ['the fake API', () => signInMember(fakeApi.createHttpClient(), fakeApi)],
  ['the real server', createServerMember],
])('%s', (_, createMember) => {
  describePostContract(createMember);
  describeCommentContract(createMember);
  describeModerationContract(createMember);

  it('starts with an empty catalogue', async () => {
    expect(await listProducts((await createMember()).client)).toEqual([]);
  });

  it("accepts a push token in Expo's format", async () => {
    const { client } = await createMember();

    await expect(putPushToken(client, 'ExponentPushToken[abc]')).resolves.toBeUndefined();
  });

  it('refuses a push token in another format', async () => {
    const { client } = await createMember();

    await expectApiError(putPushToken(client, 'abc'), 400, 'invalid_request');
  });
});

it('reports the upload progress of a post to the real server', async () => {
  const onProgress = jest.fn();

  await createPost((await createServerMember()).client, buildPostInput(), onProgress);

  expect(onProgress).toHaveBeenLastCalledWith(1);
});
