import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { hasDraftContent } from '@/services/community/storedDraft';
import { KEY_VALUES_TABLE } from '@/services/database/tableNames';

export function useHasPostDraft(): boolean {
  const query = useDatabaseQuery({
    queryKey: ['hasPostDraft'],
    tableNames: [KEY_VALUES_TABLE],
    read: hasDraftContent,
  });
  return query.data ?? false;
}
