import { randomUUID } from 'node:crypto';
import { commentPageSchema, commentSchema } from '../../src/schemas/comment.js';
import { postPageSchema, postSchema } from '../../src/schemas/post.js';
import { createSolidImage } from './images.js';
import type { Client } from './testServer.js';

export const PHOTO = (await createSolidImage(8, 8).jpeg().toBuffer()).toString('base64');

export const EDGE_CASE_TEXTS = [
  ['emoji', '👨‍👩‍👧‍👦 🏃🏽‍♀️ 🇮🇳'],
  ['right-to-left text', 'مشيت اليوم ٥ كم \u200fשלום'],
  ['HTML', '<script>alert("x")</script> &amp; <b>bold</b>'],
  ['SQL and bind syntax', "'); DROP TABLE posts; -- $1 $id $$ \\"],
];

export function buildPostInput(overrides = {}) {
  return { id: randomUUID(), text: 'Morning run', photos: [PHOTO], ...overrides };
}

export function buildCommentInput(overrides = {}) {
  return { id: randomUUID(), text: 'Well done', ...overrides };
}

export async function createPost(client: Client, overrides = {}) {
  const response = await client.post('/posts').send(buildPostInput(overrides)).expect(201);
  return postSchema.strict().parse(response.body);
}

export async function getPost(client: Client, id: string) {
  return postSchema.parse((await client.get(`/posts/${id}`).expect(200)).body);
}

export async function getFeed(client: Client, cursor?: string | null) {
  return postPageSchema.parse((await client.get('/posts').query({ cursor }).expect(200)).body);
}

export async function listFeedIds(client: Client) {
  return (await getFeed(client)).items.map((post) => post.id);
}

export async function createComment(client: Client, postId: string, overrides = {}) {
  const response = await client
    .post(`/posts/${postId}/comments`)
    .send(buildCommentInput(overrides))
    .expect(201);
  return commentSchema.strict().parse(response.body);
}

export async function getComments(client: Client, postId: string, cursor?: string | null) {
  const response = await client.get(`/posts/${postId}/comments`).query({ cursor }).expect(200);
  return commentPageSchema.parse(response.body);
}

export function likePost(client: Client, postId: string) {
  return client.post(`/posts/${postId}/like`).expect(200);
}

export function reportPost(client: Client, postId: string) {
  return client.post(`/posts/${postId}/report`).send({ reason: 'spam' }).expect(204);
}

export async function reportConcurrently(reporters: { client: Client }[], postId: string) {
  await Promise.all(reporters.map(({ client }) => reportPost(client, postId)));
}
