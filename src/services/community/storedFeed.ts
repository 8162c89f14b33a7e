import type { SqlReader, Transaction } from '@/services/database/Database';
import { getJsonValue, setJsonValue } from '@/services/database/keyValues';

import type { Post } from './types';

const STORED_FEED_KEY = 'communityFeed';

/** Returns the first page of the feed as it was last loaded. */
export async function getStoredFeed(reader: SqlReader): Promise<Post[]> {
  return (await getJsonValue<Post[]>(reader, STORED_FEED_KEY)) ?? [];
}

export function setStoredFeed(transaction: Transaction, posts: Post[]): Promise<void> {
  return setJsonValue(transaction, STORED_FEED_KEY, posts);
}
