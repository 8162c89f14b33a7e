import { randomUUID } from 'node:crypto';

import { deleteComment, listComments } from '@/services/api/comments';
import { createCommentSender } from '@/services/community/createCommentSender';

import { FakeApi } from '../../fakeApi/FakeApi';
import { addPost, createMember } from '../../support/communityMembers';

/** The server stores the comment "Nice", and the sender does not receive the response. */
async function sendCommentWithLostResponse() {
  const api = new FakeApi();
  const httpClient = await createMember(api, 'Daniel');
  const post = await addPost(httpClient, 'First run');
  const sender = createCommentSender({ httpClient, createUuid: randomUUID }, post.id);
  api.dropNextResponse(`POST /posts/${post.id}/comments`);
  await expect(sender.sendComment('Nice')).rejects.toMatchObject({ code: 'network_error' });

  const listServerComments = async () => (await listComments(httpClient, post.id)).items;
  return { httpClient, sender, listServerComments };
}

it('does not comment twice on a retry', async () => {
  const { sender, listServerComments } = await sendCommentWithLostResponse();

  await sender.sendComment('Nice');

  expect(await listServerComments()).toMatchObject([{ text: 'Nice', editedAt: null }]);
});

it('applies text that was edited before the retry', async () => {
  const { sender, listServerComments } = await sendCommentWithLostResponse();

  await sender.sendComment('Nice run');

  expect(await listServerComments()).toMatchObject([{ text: 'Nice run' }]);
});

it('creates a new comment after a successful retry', async () => {
  const { sender, listServerComments } = await sendCommentWithLostResponse();
  await sender.sendComment('Nice');

  await sender.sendComment('How far?');

  expect(await listServerComments()).toMatchObject([{ text: 'Nice' }, { text: 'How far?' }]);
});

it('creates a new comment when the stored one was deleted', async () => {
  const { httpClient, sender, listServerComments } = await sendCommentWithLostResponse();
  await deleteComment(httpClient, (await listServerComments())[0].id);

  await sender.sendComment('Nice');

  expect(await listServerComments()).toMatchObject([{ text: 'Nice' }]);
});
