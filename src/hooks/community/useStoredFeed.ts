import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { getStoredFeed } from '@/services/community/storedFeed';
import type { Post } from '@/services/community/types';
import { KEY_VALUES_TABLE } from '@/services/database/tableNames';

/** Returns the posts that are stored for offline use, or undefined if there are none. */
export function useStoredFeed(): Post[] | undefined {
  const { data: posts } = useDatabaseQuery({
    queryKey: ['storedFeed'],
    tableNames: [KEY_VALUES_TABLE],
    read: getStoredFeed,
  });
  return posts?.length ? posts : undefined;
}
