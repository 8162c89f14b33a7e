// Content that the user just created is cached before the page that contains it is loaded.

/** Keeps the index of the first occurrence of each id. */
export function removeDuplicates<Item extends { id: string }>(items: Item[]): Item[] {
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

export function sortOldestFirst<Item extends { createdAt: string }>(items: Item[]): Item[] {
  return [...items].sort(
    (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
  );
}
