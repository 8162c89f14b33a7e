/** Returns the first `pageSize` of `remainingItems`. The cursor is the last item's `createdAt`. */
export function createPage<Item extends { createdAt: string }>(
  remainingItems: Item[],
  pageSize: number,
) {
  const items = remainingItems.slice(0, pageSize);
  const hasMore = remainingItems.length > pageSize;
  return { items, nextCursor: hasMore ? items[pageSize - 1].createdAt : null };
}
