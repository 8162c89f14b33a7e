import type { Post } from '../../src/schemas/post.js';
import { createComment, createPost, likePost, reportPost } from './community.js';
import { HEALTH_LINK, NOTIFICATION_PREFS, SCALE } from './fixtures.js';
import { createGoal, createMeasurement, createProfile } from './healthData.js';
import { REACHED_AT, registerPushToken } from './push.js';
import type { Client } from './testServer.js';

/** Stored by `populateAccount`; no response to another account may contain it. */
export const PRIVATE_TEXT = 'private-text';

async function populateCommunity(client: Client, foreignPost: Post) {
  const post = await createPost(client);
  const comment = await createComment(client, post.id);
  await client.delete(`/posts/${(await createPost(client)).id}`).expect(204);
  await likePost(client, foreignPost.id);
  await createComment(client, foreignPost.id);
  await reportPost(client, foreignPost.id);
  await client.put(`/blocks/${foreignPost.authorAccountId}`).expect(204);
  return {
    postId: post.id,
    photoId: post.photos[0]?.replace('/photos/', ''),
    commentId: comment.id,
    blockedAccountId: foreignPost.authorAccountId,
  };
}

/** Gives the account a row in every table. `foreignPost` belongs to another account. */
export async function populateAccount(client: Client, foreignPost: Post) {
  await registerPushToken(client);
  await createProfile(client);
  const { id: profileId } = await createProfile(client, { name: PRIVATE_TEXT });
  const { id: measurementId } = await createMeasurement(client, profileId, { note: PRIVATE_TEXT });
  await createGoal(client, profileId); // Becomes a tombstone.
  const { id: goalId } = await createGoal(client, profileId, { reachedAt: REACHED_AT });
  await client
    .put('/scale')
    .send({ ...SCALE, id: PRIVATE_TEXT })
    .expect(200);
  await client.put('/notification-prefs').send(NOTIFICATION_PREFS).expect(200);
  await client.put('/health-link').send(HEALTH_LINK).expect(200);
  return { profileId, measurementId, goalId, ...(await populateCommunity(client, foreignPost)) };
}

export type PopulatedRowIds = Awaited<ReturnType<typeof populateAccount>>;
