import { defineRoute } from '../http/route.js';
import { idParamsSchema } from '../schemas/common.js';
import { pageQuerySchema } from '../schemas/pagination.js';
import {
  likeStateSchema,
  postEditSchema,
  postInputSchema,
  postPageSchema,
  postSchema,
} from '../schemas/post.js';
import { reportInputSchema } from '../schemas/report.js';
import { likePost, unlikePost } from '../services/community/likes.js';
import { getPost, listPosts } from '../services/community/postQueries.js';
import { createPost, deletePost, editPost } from '../services/community/posts.js';
import { reportPost } from '../services/community/reports.js';

export const postRoutes = [
  defineRoute({
    method: 'get',
    path: '/posts',
    operationId: 'listPosts',
    summary: 'List the posts that the account can see, newest first, 20 per page',
    query: pageQuerySchema,
    response: postPageSchema,
    handle: (context, { query }) => listPosts(context, query.cursor),
  }),
  defineRoute({
    method: 'post',
    path: '/posts',
    operationId: 'createPost',
    summary: 'Publish a post; a retry with the same id returns the stored post',
    body: postInputSchema,
    bodyLimit: '2mb',
    response: postSchema,
    status: 201,
    errors: [
      'invalid_image',
      'forbidden',
      'account_suspended',
      'not_found',
      'owner_profile_required',
      'row_deleted',
      'rate_limited',
    ],
    handle: (context, { body }) => createPost(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/posts/{id}',
    operationId: 'getPost',
    summary: 'Read a post',
    params: idParamsSchema,
    response: postSchema,
    errors: ['not_found'],
    handle: (context, { params }) => getPost(context, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/posts/{id}',
    operationId: 'editPost',
    summary: "Change the text of the account's own post",
    params: idParamsSchema,
    body: postEditSchema,
    response: postSchema,
    errors: ['forbidden', 'account_suspended', 'not_found'],
    handle: (context, { params, body }) => editPost(context, params.id, body.text),
  }),
  defineRoute({
    method: 'delete',
    path: '/posts/{id}',
    operationId: 'deletePost',
    summary: "Permanently delete the account's own post; a retry succeeds",
    params: idParamsSchema,
    errors: ['forbidden', 'not_found'],
    handle: (context, { params }) => deletePost(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/posts/{id}/like',
    operationId: 'likePost',
    summary: 'Like a post; a repeat changes nothing',
    params: idParamsSchema,
    response: likeStateSchema,
    errors: ['not_found'],
    handle: (context, { params }) => likePost(context, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/posts/{id}/like',
    operationId: 'unlikePost',
    summary: "Remove the account's like; a repeat changes nothing",
    params: idParamsSchema,
    response: likeStateSchema,
    errors: ['not_found'],
    handle: (context, { params }) => unlikePost(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/posts/{id}/report',
    operationId: 'reportPost',
    summary:
      "Report another author's post, hiding it from the reporter; 3 reporters hide it from all",
    params: idParamsSchema,
    body: reportInputSchema,
    errors: ['forbidden', 'not_found', 'rate_limited'],
    handle: (context, { params, body }) => reportPost(context, params.id, body.reason),
  }),
];
