import { QueryTypes, type Transaction } from 'sequelize';
import type { AccountContext } from '../../context.js';
import { ApiError } from '../../http/apiError.js';
import type { Comment } from '../../schemas/comment.js';
import type { Cursor, Page } from '../../schemas/pagination.js';
import { buildPage } from '../pagination.js';
import { CONTENT_COLUMNS_SQL, serializeContentRow, type ContentRow } from './contentRows.js';
import { getPost } from './postQueries.js';
import { IS_COMMENT_VISIBLE_SQL, IS_POST_VISIBLE_SQL } from './visibility.js';

const PAGE_SIZE = 30;

const VISIBLE_COMMENTS_SQL = `
  SELECT ${CONTENT_COLUMNS_SQL}, post_id AS "postId"
  FROM comments JOIN authors ON authors.account_id = author_account_id
  WHERE ${IS_COMMENT_VISIBLE_SQL}
    AND EXISTS (SELECT FROM posts WHERE id = comments.post_id AND ${IS_POST_VISIBLE_SQL})`;

export async function listComments(
  context: AccountContext,
  postId: string,
  cursor: Cursor,
): Promise<Page<Comment>> {
  const [createdAt, id] = cursor ?? [];
  const rows = await context.database.query<ContentRow<Comment>>(
    `${VISIBLE_COMMENTS_SQL} AND post_id = $postId
     ${cursor ? 'AND (created_at, id) > ($createdAt, $id)' : ''}
     ORDER BY created_at, id LIMIT ${PAGE_SIZE + 1}`,
    { bind: { accountId: context.accountId, postId, createdAt, id }, type: QueryTypes.SELECT },
  );
  // Throws `not_found` if the page is empty because the post is missing or hidden.
  if (rows.length === 0) await getPost(context, postId);

  const comments = rows.map(serializeContentRow);
  return buildPage(comments, PAGE_SIZE, (comment) => [comment.createdAt, comment.id]);
}

export async function getComment(
  { database, accountId }: AccountContext,
  id: string,
  transaction?: Transaction,
): Promise<Comment> {
  const [row] = await database.query<ContentRow<Comment>>(`${VISIBLE_COMMENTS_SQL} AND id = $id`, {
    bind: { accountId, id },
    type: QueryTypes.SELECT,
    transaction,
  });
  if (!row) throw new ApiError('not_found', 'id: The comment does not exist or is hidden');
  return serializeContentRow(row);
}
