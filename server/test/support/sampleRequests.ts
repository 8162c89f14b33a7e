import type { Route } from '../../src/http/route.js';
import { buildCommentInput, buildPostInput } from './community.js';
import {
  buildUpsertItem,
  generateEmail,
  GOAL,
  HEALTH_LINK,
  MEASUREMENT,
  NOTIFICATION_PREFS,
  PROFILE,
  SCALE,
} from './fixtures.js';
import type { PopulatedRowIds } from './populateAccount.js';
import type { Client } from './testServer.js';

export type SampleRequest = Partial<Record<'params' | 'query' | 'body', Record<string, unknown>>>;

/** Returns a valid request to `route` that refers to the rows from `populateAccount`. */
export function getSampleRequest(route: Route, ids: PopulatedRowIds) {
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
