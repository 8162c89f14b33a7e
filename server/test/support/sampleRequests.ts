import type { Route } from '../../src/http/route.js';
import { routes } from '../../src/routes/index.js';
import type { Post } from '../../src/schemas/post.js';
import {
  buildCommentInput,
  buildPostInput,
  createComment,
  createPost,
  likePost,
  reportPost,
} from './community.js';
import {
  buildUpsertItem,
  createGoal,
  createMeasurement,
  createProfile,
  generateEmail,
  GOAL,
  HEALTH_LINK,
  MEASUREMENT,
  NOTIFICATION_PREFS,
  PROFILE,
  SCALE,
} from './fixtures.js';
import { REACHED_AT, registerPushToken } from './push.js';
import type { Client } from './testServer.js';

/** Stored by `populateAccount`; no response to another account may contain it. */
export const PRIVATE_TEXT = 'private-text';

export const privateRoutes = routes.filter((route) => !route.isPublic);

export type SampleRequest = Partial<Record<'params' | 'query' | 'body', Record<string, unknown>>>;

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

/** Returns a valid request to `route` that refers to the rows from `populateAccount`. */
export function getSampleRequest(route: Route, ids: Awaited<ReturnType<typeof populateAccount>>) {
  const { profileId, measurementId, goalId, postId, photoId, commentId, blockedAccountId } = ids;
  const samples: Record<string, SampleRequest> = {
    startSignIn: { body: { email: generateEmail() } },
    verifySignIn: { body: { email: generateEmail(), code: '123456' } },
    putScale: { body: SCALE },
    putNotificationPrefs: { body: NOTIFICATION_PREFS },
    putHealthLink: { body: HEALTH_LINK },
    putProfile: { params: { id: profileId }, body: { ...PROFILE, createdAt: SCALE.pairedAt } },
    deleteProfile: { params: { id: profileId } },
    putGoal: { params: { id: goalId }, body: { ...GOAL, profileId } },
    deleteGoal: { params: { id: goalId } },
    listMeasurements: { query: { profileId, from: undefined, to: undefined, cursor: undefined } },
    putMeasurement: {
      params: { id: measurementId },
      body: { ...MEASUREMENT, profileId, baseRevision: undefined },
    },
    deleteMeasurement: { params: { id: measurementId } },
    applyMeasurementBatch: {
      body: {
        items: [
          buildUpsertItem(profileId, { baseRevision: 0 }, measurementId),
          { operation: 'delete', id: measurementId },
        ],
      },
    },
    listChanges: { query: { cursor: '0' } },
    listPosts: { query: { cursor: undefined } },
    createPost: { body: buildPostInput({ id: postId }) },
    getPost: { params: { id: postId } },
    editPost: { params: { id: postId }, body: { text: 'Edited' } },
    deletePost: { params: { id: postId } },
    likePost: { params: { id: postId } },
    unlikePost: { params: { id: postId } },
    reportPost: { params: { id: postId }, body: { reason: 'spam' } },
    listComments: { params: { id: postId }, query: { cursor: undefined } },
    createComment: { params: { id: postId }, body: buildCommentInput({ id: commentId }) },
    editComment: { params: { id: commentId }, body: { text: 'Edited' } },
    deleteComment: { params: { id: commentId } },
    getPhoto: { params: { id: photoId } },
    listBlocks: { query: { cursor: undefined } },
    blockAccount: { params: { accountId: blockedAccountId } },
    unblockAccount: { params: { accountId: blockedAccountId } },
    putPushToken: { body: { token: 'ExponentPushToken[sample]' } },
  };
  const sample = samples[route.operationId];
  if (!sample && (route.params ?? route.query ?? route.body)) {
    throw new Error(`getSampleRequest has no sample for ${route.operationId}`);
  }
  return sample ?? {};
}

export function buildPath(route: Route, params: SampleRequest['params']) {
  return route.path.replaceAll(/\{(\w+)\}/g, (_match, name: string) =>
    encodeURIComponent(String(params?.[name])),
  );
}

export function sendRequest(client: Client, route: Route, { params, query, body }: SampleRequest) {
  return client[route.method](buildPath(route, params))
    .query(query ?? {})
    .send(body);
}
