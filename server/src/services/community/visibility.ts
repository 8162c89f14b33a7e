// SQL fragments that require the viewer's id in the bind parameter `accountId`.

/** A block applies in both directions. */
export const BLOCKED_ACCOUNT_IDS_SQL = `
  SELECT blocked_account_id FROM blocks WHERE account_id = $accountId
  UNION ALL SELECT account_id FROM blocks WHERE blocked_account_id = $accountId`;

export const IS_POST_VISIBLE_SQL = `
  NOT posts.is_hidden
  AND posts.author_account_id NOT IN (${BLOCKED_ACCOUNT_IDS_SQL})
  AND posts.id NOT IN (SELECT post_id FROM reports WHERE reporter_id = $accountId)`;

export const IS_COMMENT_VISIBLE_SQL = `comments.author_account_id NOT IN (${BLOCKED_ACCOUNT_IDS_SQL})`;
