import { QueryTypes, type Transaction } from 'sequelize';
import type { AccountContext } from '../../context.js';
import { ApiError } from '../../http/apiError.js';
import type { Cursor, Page } from '../../schemas/pagination.js';
import type { Post } from '../../schemas/post.js';
import { buildPage } from '../pagination.js';
import { CONTENT_COLUMNS_SQL, serializeContentRow, type ContentRow } from './contentRows.js';
import { IS_COMMENT_VISIBLE_SQL, IS_POST_VISIBLE_SQL } from './visibility.js';

const PAGE_SIZE = 20;

/** The counts are read from indexes and not stored, so no write or deletion can make them wrong. */
const VISIBLE_POSTS_SQL = `
  SELECT ${CONTENT_COLUMNS_SQL},
    ARRAY(
      SELECT '/photos/' || id FROM post_photos WHERE post_id = posts.id ORDER BY sort_index
    ) AS photos,
    (SELECT count(*)::int FROM likes WHERE post_id = posts.id AND is_active) AS "likeCount",
    (SELECT is_active FROM likes WHERE post_id = posts.id AND account_id = $accountId) IS TRUE
      AS "isLiked",
    (SELECT count(*)::int FROM comments WHERE post_id = posts.id AND ${IS_COMMENT_VISIBLE_SQL})
      AS "commentCount"
  FROM posts JOIN authors ON authors.account_id = author_account_id
  WHERE ${IS_POST_VISIBLE_SQL}`;

export async function listPosts(
  { database, accountId }: AccountContext,
  cursor: Cursor,
): Promise<Page<Post>> {
  const [createdAt, id] = cursor ?? [];
  const rows = await database.query<ContentRow<Post>>(
    `${VISIBLE_POSTS_SQL} ${cursor ? 'AND (created_at, id) < ($createdAt, $id)' : ''}
     ORDER BY created_at DESC, id DESC LIMIT ${PAGE_SIZE + 1}`,
    { bind: { accountId, createdAt, id }, type: QueryTypes.SELECT },
  );
  const posts = rows.map(serializeContentRow);
  return buildPage(posts, PAGE_SIZE, (post) => [post.createdAt, post.id]);
}

/** Throws the same `not_found` for a post that is missing and for one that the account cannot see. */
export async function getPost(
  { database, accountId }: AccountContext,
  id: string,
  transaction?: Transaction,
): Promise<Post> {
  const [row] = await database.query<ContentRow<Post>>(`${VISIBLE_POSTS_SQL} AND id = $id`, {
    bind: { accountId, id },
    type: QueryTypes.SELECT,
    transaction,
  });
  if (!row) throw new ApiError('not_found', 'id: The post does not exist or is hidden');
  return serializeContentRow(row);
}
