import type { Page } from '../schemas/pagination.js';

/** `rows` is the result of a query with the limit `pageSize + 1`. */
export function buildPage<Row>(
  rows: Row[],
  pageSize: number,
  getSortKey: (row: Row) => [timestamp: string, id: string],
): Page<Row> {
  const items = rows.slice(0, pageSize);
  const lastItem = items.at(-1);
  const hasMore = rows.length > pageSize;
  return { items, nextCursor: hasMore && lastItem ? getSortKey(lastItem).join('_') : null };
}
