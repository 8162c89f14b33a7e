import { defineRoute } from '../http/route.js';
import {
  commentEditSchema,
  commentInputSchema,
  commentPageSchema,
  commentSchema,
} from '../schemas/comment.js';
import { idParamsSchema } from '../schemas/common.js';
import { pageQuerySchema } from '../schemas/pagination.js';
import { listComments } from '../services/community/commentQueries.js';
import { createComment, deleteComment, editComment } from '../services/community/comments.js';

export const commentRoutes = [
  defineRoute({
    method: 'get',
    path: '/posts/{id}/comments',
    operationId: 'listComments',
    summary: "List a post's comments, oldest first, 30 per page",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: commentPageSchema,
    errors: ['not_found'],
    handle: (context, { params, query }) => listComments(context, params.id, query.cursor),
  }),
  defineRoute({
    method: 'post',
    path: '/posts/{id}/comments',
    operationId: 'createComment',
    summary: 'Comment on a post; a retry with the same id returns the stored comment',
    params: idParamsSchema,
    body: commentInputSchema,
    response: commentSchema,
    status: 201,
    errors: [
      'forbidden',
      'account_suspended',
      'not_found',
      'owner_profile_required',
      'row_deleted',
      'rate_limited',
    ],
    handle: (context, { params, body }) => createComment(context, params.id, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/comments/{id}',
    operationId: 'editComment',
    summary: "Change the text of the account's own comment",
    params: idParamsSchema,
    body: commentEditSchema,
    response: commentSchema,
    errors: ['forbidden', 'account_suspended', 'not_found'],
    handle: (context, { params, body }) => editComment(context, params.id, body.text),
  }),
  defineRoute({
    method: 'delete',
    path: '/comments/{id}',
    operationId: 'deleteComment',
    summary: "Permanently delete the account's own comment; a retry succeeds",
    params: idParamsSchema,
    errors: ['forbidden', 'not_found'],
    handle: (context, { params }) => deleteComment(context, params.id),
  }),
];
