import {
  keepPreviousData,
  useQuery,
  type Query,
  type QueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { SqlReader } from '@/services/database/Database';

import { useSession } from './useSession';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tableNames: readonly string[] };
  }
}

interface DatabaseQueryOptions<Data> {
  queryKey: QueryKey;
  /** The query runs again after each commit that changes one of these tables. */
  tableNames: readonly string[];
  read: (reader: SqlReader) => Promise<Data>;
  /** Keeps the data of the previous `queryKey` until the new data arrives. */
  keepsPreviousData?: boolean;
  isEnabled?: boolean;
}

/** Reads from the account's SQLite database. */
export function useDatabaseQuery<Data>({
  queryKey,
  tableNames,
  read,
  keepsPreviousData = false,
  isEnabled = true,
}: DatabaseQueryOptions<Data>): UseQueryResult<Data> {
  const { database } = useSession();

  return useQuery({
    queryKey,
    queryFn: () => database.read(read),
    meta: { tableNames },
    staleTime: Infinity,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    enabled: isEnabled,
  });
}

export function invalidateDatabaseQueries(
  queryClient: QueryClient,
  changedTableNames: ReadonlySet<string>,
): Promise<void> {
  const readsChangedTable = (query: Query): boolean =>
    query.meta?.tableNames.some((tableName) => changedTableNames.has(tableName)) ?? false;
  // A screen that mounts later must not start from stale data.
  queryClient.removeQueries({
    predicate: (query) => readsChangedTable(query) && query.getObserversCount() === 0,
  });
  return queryClient.invalidateQueries({ predicate: readsChangedTable });
}
