interface Timestamps {
  createdAt: string;
  editedAt: string | null;
}

/** A post or comment as the driver returns it. */
export type ContentRow<Content> = Omit<Content, keyof Timestamps> & {
  createdAt: Date;
  editedAt: Date | null;
};

/** The columns that posts and comments share, for a query that joins `authors`. */
export const CONTENT_COLUMNS_SQL = `
  id, text, created_at AS "createdAt", edited_at AS "editedAt",
  author_account_id AS "authorAccountId", authors.name AS "authorName", authors.thumb AS "authorThumb"`;

export function serializeContentRow<Content>(
  row: ContentRow<Content>,
): Omit<Content, keyof Timestamps> & Timestamps {
  return {
    ...row,
    createdAt: row.createdAt.toISOString(),
    editedAt: row.editedAt?.toISOString() ?? null,
  };
}
